/** Implements Metro's `import()` and `require.context`. */
module.exports = function createMetroImportsPlugin() {
  return {
    visitor: {
      CallExpression(call) {
        if (call.get('callee').isImport()) {
          call.replaceWithSourceString(
            `Promise.resolve().then(() => require('${call.node.arguments[0].value}'))`,
          );
          return;
        }
        if (!call.get('callee').matchesPattern('require.context')) return;
        // Files are listed at run time, because Jest caches transforms.
        const directory = call.node.arguments[0].value;
        call.replaceWithSourceString(
          `require('expo-router/internal/testing').requireContext(__dirname + '/${directory}')`,
        );
      },
    },
  };
};

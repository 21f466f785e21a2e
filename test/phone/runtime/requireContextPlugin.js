/** Implements Metro's `require.context`. It lists files at run time, because Jest caches transforms. */
module.exports = function createRequireContextPlugin() {
  return {
    visitor: {
      CallExpression(call) {
        if (!call.get('callee').matchesPattern('require.context')) return;
        const directory = call.node.arguments[0].value;
        call.replaceWithSourceString(
          `require('expo-router/internal/testing').requireContext(__dirname + '/${directory}')`,
        );
      },
    },
  };
};

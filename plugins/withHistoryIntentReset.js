const { withMainActivity } = require('expo/config-plugins');
const insertBeforeLine = require('./insertBeforeLine');

const KOTLIN_LINES = [
  'if ((intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {',
  '  intent = android.content.Intent(android.content.Intent.ACTION_MAIN)',
  '}',
];

/** A launch from Recents repeats the task's first intent, which would import its file again. */
module.exports = function withHistoryIntentReset(config) {
  return withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = insertBeforeLine(modResults.contents, 'super.onCreate(', KOTLIN_LINES);
    return modConfig;
  });
};

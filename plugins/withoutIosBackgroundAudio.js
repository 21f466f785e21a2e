const { withInfoPlist } = require('expo/config-plugins');

/**
 * Only Android needs expo-audio's `enableBackgroundRecording`, because only there does a picker send
 * the app to the background. List this plugin before expo-audio, so that it runs after it.
 */
module.exports = function withoutIosBackgroundAudio(config) {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.UIBackgroundModes;
    return plistConfig;
  });
};

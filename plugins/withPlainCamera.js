const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** The camera permission would otherwise hide the app from devices without these. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/**
 * Removes the parts of ML Kit that expo-camera's own plugin has no option for: the document
 * scanner, and the manifest entry that makes Google Play download the barcode scanner.
 */
module.exports = function withPlainCamera(config) {
  const gradleConfig = withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return modConfig;
  });
  return withAndroidManifest(gradleConfig, (modConfig) => {
    const { Manifest } = AndroidConfig;
    const androidManifest = Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = Manifest.getMainApplicationOrThrow(androidManifest);
    const name = 'com.google.mlkit.vision.DEPENDENCIES';
    Manifest.removeMetaDataItemFromMainApplication(application, name);
    (application['meta-data'] ??= []).push({ $: { 'android:name': name, 'tools:node': 'remove' } });
    androidManifest.manifest['uses-feature'] = OPTIONAL_FEATURES.map((feature) => ({
      $: { 'android:name': feature, 'android:required': 'false' },
    }));
    return modConfig;
  });
};

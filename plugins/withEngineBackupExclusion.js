const { withAppDelegate } = require('expo/config-plugins');
const insertBeforeLine = require('./insertBeforeLine');

// `installEngineFiles` fills this directory. A failure only makes the backup larger.
const SWIFT_LINES = [
  'var engineDirectory = URL.documentsDirectory.appendingPathComponent("engine", isDirectory: true)',
  'var engineResourceValues = URLResourceValues()',
  'engineResourceValues.isExcludedFromBackup = true',
  'try? FileManager.default.createDirectory(at: engineDirectory, withIntermediateDirectories: true)',
  'try? engineDirectory.setResourceValues(engineResourceValues)',
];

/** Keeps the reproducible copy of the engine page and its fonts out of iCloud backups. */
module.exports = function withEngineBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { modResults } = modConfig;
    const anchor = 'return super.application(application, didFinishLaunchingWithOptions:';
    modResults.contents = insertBeforeLine(modResults.contents, anchor, SWIFT_LINES);
    return modConfig;
  });
};

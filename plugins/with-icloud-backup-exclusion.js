const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// Documents/SQLite is the default directory of expo-sqlite. The flag covers the directory's files.
const SWIFT_SOURCE = `    do {
      var databaseDirectory = URL.documentsDirectory.appending(path: "SQLite", directoryHint: .isDirectory)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/** Excludes the database from iCloud backups at each launch. Throws if the anchor is missing. */
module.exports = function withIcloudBackupExclusion(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: "icloud-backup-exclusion",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return delegateConfig;
  });
};

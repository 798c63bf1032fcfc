const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// The flag on a directory covers everything in it. File operations can reset it, so it is set at every launch.
const SWIFT_SOURCE = `    do {
      var documentDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on the document directory failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes the document directory, which holds the database, media and exports, from iCloud backup.
 * `mergeContents` throws when a new project template lacks the anchor, so the exclusion cannot go missing unnoticed.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "fieldfare-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });

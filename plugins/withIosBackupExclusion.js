const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const createSwiftCode = (directoryName) => `    do {
      var excludedDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("${directoryName}", isDirectory: true)
      try FileManager.default.createDirectory(at: excludedDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try excludedDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude ${directoryName} from backup: %@", error.localizedDescription)
    }`;

/** At every launch, excludes a subdirectory of Documents from iCloud and computer backups. */
module.exports = (config, { directoryName }) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: createSwiftCode(directoryName),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SOURCE_SETS_DIRECTORY = path.join(__dirname, 'android-source-sets');

async function copySourceSets(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src');
  await cp(SOURCE_SETS_DIRECTORY, outputDirectory, { recursive: true });
  return config;
}

function setDataExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Removes `INTERNET` from release builds, and excludes all data from backup and device transfer. */
module.exports = function withAndroidPrivacy(config) {
  const configWithSourceSets = withDangerousMod(config, ['android', copySourceSets]);
  return withAndroidManifest(configWithSourceSets, setDataExtractionRules);
};

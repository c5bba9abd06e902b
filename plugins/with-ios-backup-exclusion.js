const { readFileSync } = require('node:fs');
const path = require('node:path');

const { withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE_PATH = path.join(__dirname, 'backup-exclusion.swift');
const EXCLUSION_CALL = 'excludeUserDataFromBackup()';
const LAUNCH_STATEMENT =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

function addBackupExclusion(config) {
  const { contents } = config.modResults;
  if (contents.includes(EXCLUSION_CALL)) return config;
  if (!contents.includes(LAUNCH_STATEMENT)) {
    throw new Error(`Statement not found in AppDelegate.swift: statement=${LAUNCH_STATEMENT}`);
  }

  config.modResults.contents = [
    contents.replace(LAUNCH_STATEMENT, `${EXCLUSION_CALL}\n    ${LAUNCH_STATEMENT}`),
    readFileSync(SWIFT_SOURCE_PATH, 'utf8'),
  ].join('\n');
  return config;
}

/** Appends `backup-exclusion.swift` to the app delegate and calls it on every launch. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, addBackupExclusion);
};

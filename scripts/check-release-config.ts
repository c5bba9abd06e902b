// Generates the native projects in a temporary directory and checks their privacy settings. This
// needs no platform SDK, so it checks the inputs of Gradle's manifest merger and not its output.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'release-config-'));

function generateNativeProjects(): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  const templatePath = path.resolve('node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', templatePath], {
    cwd: outputDirectory,
  });
}

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

async function getPermissionStatus(
  sourceSet: 'main' | 'release',
  permissionName: string,
): Promise<'DECLARED' | 'REMOVED' | 'ABSENT'> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
  const permission = manifest['uses-permission']?.find(
    (element) => element.$['android:name'] === `android.permission.${permissionName}`,
  );
  if (!permission) return 'ABSENT';
  return permission.$['tools:node'] === 'remove' ? 'REMOVED' : 'DECLARED';
}

before(generateNativeProjects);
after(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  it('removes INTERNET from release builds', async () => {
    assert.equal(await getPermissionStatus('release', 'INTERNET'), 'REMOVED');
  });

  it('keeps INTERNET in debug builds', async () => {
    assert.equal(await getPermissionStatus('main', 'INTERNET'), 'DECLARED');
  });

  for (const permissionName of BLOCKED_PERMISSIONS) {
    it(`removes ${permissionName}`, async () => {
      assert.equal(await getPermissionStatus('main', permissionName), 'REMOVED');
    });
  }

  it('declares SCHEDULE_EXACT_ALARM', async () => {
    assert.equal(await getPermissionStatus('main', 'SCHEDULE_EXACT_ALARM'), 'DECLARED');
  });

  it('disables cloud backup', () => {
    const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');

    assert.match(manifest, /android:allowBackup="false"/);
  });

  it('excludes the files directory from device transfer', () => {
    const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
    const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');

    assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
    assert.match(rules, /<device-transfer>.*<exclude domain="file" path="\." \/>/s);
  });
});

describe('iOS', () => {
  it('requests no entitlement', () => {
    assert.doesNotMatch(readGeneratedFile('ios/GSTTracker/GSTTracker.entitlements'), /<key>/);
  });

  it('has no background mode for remote notifications', () => {
    assert.doesNotMatch(readGeneratedFile('ios/GSTTracker/Info.plist'), /remote-notification/);
  });

  it('permits the background task', () => {
    assert.match(readGeneratedFile('ios/GSTTracker/Info.plist'), /backgroundtask\.processing/);
  });

  it('excludes the user data from iCloud Backup on launch', () => {
    const appDelegate = readGeneratedFile('ios/GSTTracker/AppDelegate.swift');

    assert.match(appDelegate, /excludeUserDataFromBackup\(\)\s+return super\.application/);
    assert.match(appDelegate, /func excludeUserDataFromBackup.*isExcludedFromBackup = true/s);
  });
});

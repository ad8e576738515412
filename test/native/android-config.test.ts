import { AndroidConfig } from 'expo/config-plugins';
import path from 'node:path';

import {
  mergePermissions,
  readLibraryPermissions,
  readMavenArtifacts,
  readPermissionEntries,
} from './android-permissions';
import { getAndroidLibraryDirectories } from './linked-libraries';
import { MAVEN_ARTIFACT_PERMISSIONS } from './maven-artifacts';
import { generateNativeProject, removeNativeProject } from './native-project';

/** docs/privacy.md gives the reason for each permission. */
const RELEASE_PERMISSION_ALLOWLIST = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'app.foredue.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION',
];

let projectDirectory: string;
let libraryDirectories: string[];

beforeAll(() => {
  projectDirectory = generateNativeProject('android');
  libraryDirectories = getAndroidLibraryDirectories();
});

afterAll(() => removeNativeProject(projectDirectory));

function getManifestPath(sourceSet: string): string {
  return path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
}

function readMainManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(getManifestPath('main'));
}

async function readApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readMainManifest()).$;
}

async function getMergedPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  const libraryPermissions = await Promise.all(libraryDirectories.map(readLibraryPermissions));
  const mavenPermissions = Object.values(MAVEN_ARTIFACT_PERMISSIONS);
  return mergePermissions([...libraryPermissions, ...mavenPermissions].flat(), [
    ...(await readPermissionEntries(getManifestPath('main'))),
    ...(await readPermissionEntries(getManifestPath(buildType))),
  ]);
}

describe('Android permissions', () => {
  it('equal the allowlist in a release build', async () => {
    expect(await getMergedPermissions('release')).toEqual(RELEASE_PERMISSION_ALLOWLIST);
  });

  it('include INTERNET in a debug build, which connects to Metro', async () => {
    expect(await getMergedPermissions('debug')).toContain('android.permission.INTERNET');
  });

  it('are recorded for every Maven artifact that a library depends on', () => {
    const artifacts = new Set(libraryDirectories.flatMap(readMavenArtifacts));

    expect([...artifacts].sort()).toEqual(Object.keys(MAVEN_ARTIFACT_PERMISSIONS).sort());
  });
});

describe('Android application manifest', () => {
  it('disables cloud backup', async () => {
    expect(await readApplicationAttributes()).toHaveProperty('android:allowBackup', 'false');
  });

  it('disables predictive back, so that BackHandler receives every back event', async () => {
    expect(await readApplicationAttributes()).toHaveProperty(
      'android:enableOnBackInvokedCallback',
      'false',
    );
  });

  it.each([
    ['firebase_messaging_auto_init_enabled', 'false'],
    ['firebase_data_collection_default_enabled', 'false'],
    ['firebase_analytics_collection_deactivated', 'true'],
  ])('sets %s to %s', async (name, expectedValue) => {
    const manifest = await readMainManifest();

    expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name)).toBe(
      expectedValue,
    );
  });
});

import plist from '@expo/plist';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getExpoAppleModules, getIosLibraryDirectories } from './linked-libraries';
import {
  findFiles,
  generateNativeProject,
  removeNativeProject,
  REPOSITORY_ROOT,
} from './native-project';

const SQLITE_MODULE_PATH = 'node_modules/expo-sqlite/ios/ExpoSQLite/SQLiteModule.swift';

let projectDirectory: string;

beforeAll(() => {
  projectDirectory = generateNativeProject('ios');
});

afterAll(() => removeNativeProject(projectDirectory));

function getAppFilePath(fileName: string): string {
  return path.join(projectDirectory, 'ios/Foredue', fileName);
}

function readPlist(plistPath: string): Record<string, unknown> {
  return plist.parse(readFileSync(plistPath, 'utf8'));
}

function readAppPlist(fileName: string): Record<string, unknown> {
  return readPlist(getAppFilePath(fileName));
}

function readApiCategories(privacyManifestPath: string): string[] {
  const apiTypes = readPlist(privacyManifestPath).NSPrivacyAccessedAPITypes ?? [];
  return (apiTypes as { NSPrivacyAccessedAPIType: string }[]).map(
    (apiType) => apiType.NSPrivacyAccessedAPIType,
  );
}

describe('iOS capabilities', () => {
  it('include no entitlement', () => {
    expect(Object.keys(readAppPlist('Foredue.entitlements'))).toEqual([]);
  });

  it('include no background mode', () => {
    expect(Object.keys(readAppPlist('Info.plist'))).not.toContain('UIBackgroundModes');
  });

  it('include no usage description', () => {
    const keys = Object.keys(readAppPlist('Info.plist'));

    expect(keys.filter((key) => key.includes('UsageDescription'))).toEqual([]);
  });

  it('include no file sharing, which would expose the database directory', () => {
    expect(readAppPlist('Info.plist').UIFileSharingEnabled).toBeFalsy();
  });
});

describe('iOS privacy manifest', () => {
  let libraryManifestPaths: string[];

  beforeAll(() => {
    libraryManifestPaths = getIosLibraryDirectories().flatMap((directory) =>
      findFiles(directory, /\.xcprivacy$/),
    );
  });

  it('declares no tracking', () => {
    expect(readAppPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('declares no collected data', () => {
    expect(readAppPlist('PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes).toEqual([]);
  });

  it('declares the required-reason API categories that the libraries use', () => {
    const appCategories = readApiCategories(getAppFilePath('PrivacyInfo.xcprivacy'));

    expect(new Set(appCategories)).toEqual(
      new Set(libraryManifestPaths.flatMap(readApiCategories)),
    );
  });

  it('of no library declares tracking', () => {
    const trackingManifestPaths = libraryManifestPaths.filter(
      (manifestPath) => readPlist(manifestPath).NSPrivacyTracking,
    );

    expect(trackingManifestPaths).toEqual([]);
  });

  it('of no library declares collected data', () => {
    const collectedDataTypes = libraryManifestPaths.flatMap(
      (manifestPath) => readPlist(manifestPath).NSPrivacyCollectedDataTypes ?? [],
    );

    expect(collectedDataTypes).toEqual([]);
  });
});

describe('iOS backup exclusion', () => {
  it('is autolinked as an app delegate subscriber', () => {
    const subscribers = getExpoAppleModules().flatMap((module) => module.appDelegateSubscribers);

    expect(subscribers).toContain('BackupExclusion::BackupExclusionAppDelegateSubscriber');
  });

  // The subscriber duplicates this path because it runs before expo-sqlite is initialized.
  it('relies on expo-sqlite storing databases in Documents/SQLite', () => {
    const sqliteSource = readFileSync(path.join(REPOSITORY_ROOT, SQLITE_MODULE_PATH), 'utf8');

    expect(sqliteSource).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });
});

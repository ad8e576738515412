import { type AndroidConfig, XML } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';

import { findFiles } from './native-project';

export interface PermissionEntry {
  name: string;
  /** True for `tools:node="remove"`. */
  isRemoval: boolean;
}

type PermissionElements = Record<string, AndroidConfig.Manifest.ManifestUsesPermission[]>;

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];
const NON_RELEASE_SOURCE_SET = /\/src\/(debug|debugOptimized|test|androidTest)\//;
const MAVEN_DEPENDENCY =
  /^\s*(?:api|implementation|runtimeOnly|release\w+)[\s(]+['"]([\w.-]+:[\w.-]+)/gm;

export async function readPermissionEntries(manifestPath: string): Promise<PermissionEntry[]> {
  const { manifest } = await XML.parseXMLAsync(readFileSync(manifestPath, 'utf8'));
  return PERMISSION_TAGS.flatMap((tag) => (manifest as PermissionElements)[tag] ?? []).map(
    ({ $: attributes }) => ({
      name: attributes['android:name'],
      isRemoval: attributes['tools:node'] === 'remove',
    }),
  );
}

/** Returns the permissions that the library's own manifests request in a release build. */
export async function readLibraryPermissions(libraryDirectory: string): Promise<string[]> {
  const manifestPaths = findFiles(libraryDirectory, /^AndroidManifest.*\.xml$/).filter(
    (manifestPath) => !NON_RELEASE_SOURCE_SET.test(manifestPath),
  );
  const entries = await Promise.all(manifestPaths.map(readPermissionEntries));
  return entries
    .flat()
    .filter(({ isRemoval }) => !isRemoval)
    .map(({ name }) => name);
}

/** Returns `group:artifact` for each dependency that the Gradle files name in a string literal. */
export function readMavenArtifacts(libraryDirectory: string): string[] {
  return findFiles(libraryDirectory, /^build\.gradle(\.kts)?$/).flatMap((gradlePath) =>
    [...readFileSync(gradlePath, 'utf8').matchAll(MAVEN_DEPENDENCY)].map((match) => match[1]!),
  );
}

/** Applies `appEntries` in ascending priority, as Gradle's manifest merger does. */
export function mergePermissions(
  libraryPermissions: string[],
  appEntries: PermissionEntry[],
): string[] {
  const permissions = new Set(libraryPermissions);
  for (const { name, isRemoval } of appEntries) {
    if (isRemoval) {
      permissions.delete(name);
    } else {
      permissions.add(name);
    }
  }
  return [...permissions].sort();
}

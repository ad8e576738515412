import path from 'node:path';

import { REPOSITORY_ROOT, runLocalCommand } from './native-project';

interface ExpoAndroidModule {
  projects: { sourceDir: string }[];
}

interface ExpoAppleModule {
  pods: { podspecDir: string }[];
  appDelegateSubscribers: string[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { root: string; platforms: { android?: { sourceDir: string } } }>;
}

const REACT_NATIVE_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/react-native');

function runAutolinking<Result>(command: string, platform: string): Result {
  return JSON.parse(
    runLocalCommand('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

function getReactNativeLibraries(platform: 'android' | 'ios') {
  const config = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  return Object.values(config.dependencies);
}

export function getExpoAppleModules(): ExpoAppleModule[] {
  return runAutolinking<{ modules: ExpoAppleModule[] }>('resolve', 'apple').modules;
}

/** Returns the Gradle project directories of React Native and every autolinked library. */
export function getAndroidLibraryDirectories(): string[] {
  const { modules } = runAutolinking<{ modules: ExpoAndroidModule[] }>('resolve', 'android');
  return [
    path.join(REACT_NATIVE_DIRECTORY, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...getReactNativeLibraries('android').flatMap(
      ({ platforms }) => platforms.android?.sourceDir ?? [],
    ),
  ];
}

/** Returns the source directories of React Native and every autolinked library. */
export function getIosLibraryDirectories(): string[] {
  return [
    REACT_NATIVE_DIRECTORY,
    ...getExpoAppleModules().flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    ...getReactNativeLibraries('ios').map(({ root }) => root),
  ];
}

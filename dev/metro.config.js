const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo's dev server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders.push(repositoryRoot);
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'src/global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

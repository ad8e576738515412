const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  // NativeWind defaults to 14, which would shrink Tailwind's 4-point spacing scale.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

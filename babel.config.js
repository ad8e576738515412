module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [
      // react-native-element-dropdown imports `debounce` from the root of lodash, which would
      // bundle all of it. This rewrites such imports to `lodash/debounce`.
      ['import', { libraryName: 'lodash', libraryDirectory: '', camel2DashComponentName: false }],
    ],
  };
};

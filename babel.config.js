const isLibraryFile = (filename = '') => filename.includes('node_modules');

module.exports = (api) => {
  api.cache(true);
  return {
    overrides: [
      // NativeWind wraps each View and Text that it compiles, and no library passes a className.
      { test: isLibraryFile, presets: ['babel-preset-expo'] },
      {
        exclude: isLibraryFile,
        presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
      },
    ],
  };
};

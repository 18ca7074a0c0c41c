const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Like Metro, prefer a package's `react-native` field. Worklets must resolve to its JavaScript implementation.
module.exports = (request, options) => {
  const isWorklets = options.basedir.includes('react-native-worklets');
  return resolveReactNative(request, {
    ...options,
    extensions: isWorklets
      ? options.extensions.filter((extension) => !extension.includes('native'))
      : options.extensions,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
};

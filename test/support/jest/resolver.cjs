const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

function filterPackage(manifest) {
  // The React Native preset mocks subpaths that `exports` hides.
  if (manifest.name === 'react-native') {
    return { ...manifest, exports: undefined };
  }
  // The worklets plugin needs the source, which is also the entry that Metro uses.
  if (manifest.name === '@gorhom/bottom-sheet') {
    return { ...manifest, main: manifest['react-native'] };
  }
  return manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, { ...options, packageFilter: filterPackage });

const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves the bottom sheet to its source, as Metro does, so that Babel compiles its worklets. */
module.exports = function resolveModule(request, options) {
  const target = request === '@gorhom/bottom-sheet' ? '@gorhom/bottom-sheet/src/index.ts' : request;
  return resolveWithReanimated(target, options);
};

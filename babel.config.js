// Metro's inline requires skip default imports, so every screen would be evaluated at launch.
// Libraries keep their own evaluation order, on which their side effects can depend.
const LAZY_IMPORTS = { disableImportExportTransform: false, lazyImports: () => true };

module.exports = (api) => {
  const isBundledSource = api.caller((caller) => caller?.name === 'metro' && !caller.isNodeModule);
  return {
    presets: [['babel-preset-expo', isBundledSource ? LAZY_IMPORTS : {}]],
    plugins: ['react-native-paper/babel'],
  };
};

module.exports = (api) => ({
    // The preset adds the worklets plugin without options, so the web adds its own.
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    // A phone runs each worklet from a second copy, kept as text. A browser needs none.
    plugins: api.caller((caller) => caller?.platform === 'web')
        ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
        : [],
    // Metro makes its own maps, so reading the libraries' would be wasted.
    inputSourceMap: false,
    // Bundles only the Paper components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
});

module.exports = (api) => {
    const isWeb = api.caller((caller) => caller?.platform === 'web');
    return {
        // The preset adds the worklets plugin without options, so the web adds its own.
        presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
        plugins: [
            ...(api.env('test') ? ['dynamic-import-node'] : []),
            // A phone runs each worklet from a second copy, kept as text. A browser needs none.
            ...(isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : []),
        ],
        // Metro makes its own maps, so reading the libraries' would be wasted.
        inputSourceMap: false,
        // Bundles only the Paper components in use.
        env: { production: { plugins: ['react-native-paper/babel'] } },
    };
};

module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    plugins: api.env('test') ? ['dynamic-import-node'] : [],
    // Bundles only the Paper components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
});

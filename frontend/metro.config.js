const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.resolve(__dirname, '../common'));

// The web build supplies an icon font, and its glyph map, cut down to the icons in use.
const { ICON_SUBSET_DIR } = process.env;
const ICON_FILE = /\/(MaterialCommunityIcons\.(?:ttf|json))$/;

const isWebBuild = Boolean(ICON_SUBSET_DIR);
if (isWebBuild) {
    config.transformer.minifierPath = require.resolve('./metro.minifier');
    // Up to this size, Metro gives every module's parameters the same names, which compress well.
    // It walks the module once for each, and a large module gains nothing by it.
    config.transformer.optimizationSizeLimit = 10_000;
}

// Otherwise the app would build, install, and never reach its server. Phones refuse plain HTTP
// outside development.
const checkServerUrl = ({ dev }) => {
    const wanted = dev ? /^https?:\/\/[^/]+\/?$/ : /^https:\/\/[^/]+\/?$/;
    if (!wanted.test(process.env.EXPO_PUBLIC_SERVER_URL)) {
        throw new Error(
            'Set EXPO_PUBLIC_SERVER_URL in frontend/.env to your server, such as https://forum.example.org'
        );
    }
};

config.resolver.resolveRequest = (context, name, platform) => {
    if (platform !== 'web' && name.endsWith('/serverAddress')) checkServerUrl(context);
    const iconFile = ICON_SUBSET_DIR && ICON_FILE.exec(name)?.[1];
    const target = iconFile ? path.join(ICON_SUBSET_DIR, iconFile) : name;
    return context.resolveRequest(context, target, platform);
};

module.exports = config;

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.resolve(__dirname, '../common'));

// The web build supplies an icon font, and its glyph map, cut down to the icons in use.
const { ICON_SUBSET_DIR } = process.env;
const ICON_FILE = /\/(MaterialCommunityIcons\.(?:ttf|json))$/;

config.resolver.resolveRequest = (context, name, platform) => {
    const iconFile = ICON_SUBSET_DIR && ICON_FILE.exec(name)?.[1];
    const target = iconFile ? path.join(ICON_SUBSET_DIR, iconFile) : name;
    return context.resolveRequest(context, target, platform);
};

module.exports = config;

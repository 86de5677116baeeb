import { DynamicColorIOS, Platform, PlatformColor } from 'react-native';

/** A colour of the palette that the phone resolves. app.config.js writes Android's resources. */
export const toThemedColor = (name, shades) =>
    Platform.OS === 'ios' ? DynamicColorIOS(shades) : PlatformColor(`@color/forum_${name}`);

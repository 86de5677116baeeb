// Paper's Babel plugin does not know this theme as MD3LightTheme, and would bundle all of Paper.
import { DefaultTheme } from 'react-native-paper';

import palette from './palette.json';
import { toThemedColor } from './themedColor';

const mapPalette = (toColor) =>
    Object.fromEntries(
        Object.entries(palette).map(([name, shades]) => [name, toColor(name, shades)])
    );

/** Plain values, for a library that calculates with colours. `useScheme` tells which set is in use. */
export const plainColors = {
    light: mapPalette((_, { light }) => light),
    dark: mapPalette((_, { dark }) => dark),
};

/**
 * The palette's colours follow the theme by themselves, and are not strings on a phone. `primary`,
 * `error` and `text` are inks: under white text, fill with `navy`, `danger` or `charcoal`.
 */
export const colors = {
    ...mapPalette(toThemedColor),
    secondary: '#3B82F6',
    onPrimary: '#FFFFFF',
    success: '#10B981',
    warning: '#F59E0B',
    onWarning: '#111827',
    danger: '#C62828',
    charcoal: '#2B364D',
    scrim: 'rgba(0, 0, 0, 0.6)',
    black: '#000000',
    transparent: 'transparent',
};

export const PERSON_HUES = [
    'rose',
    'orange',
    'olive',
    'green',
    'teal',
    'blue',
    'violet',
    'fuchsia',
];

export const spacing = { xs: 4, sm: 8, md: 16, lg: 20, xl: 30, xxl: 40 };
export const radii = { xs: 4, sm: 8, md: 12, lg: 16, bubble: 18, xl: 24, pill: 30 };
export const fontSizes = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, display: 32 };

// An iPhone goes up to 3.6, at which the chat's bars and the keyboard leave no room for messages.
export const LARGEST_TEXT_SCALE = 2;
export const TOUCH_TARGET = 44;
export const ADD_BUTTON_CLEARANCE = 88;
export const COLUMN_WIDTH = 680;
export const RAIL_WIDTH = 112;
export const APP_WIDTH = COLUMN_WIDTH + RAIL_WIDTH;
export const SOFT_SHADOW = '0 1px 4px rgba(17, 24, 39, 0.1)';

/** A `boxShadow` that outlines a box without moving its content. */
export const ring = (color) => [{ offsetX: 0, offsetY: 0, spreadDistance: 1, color }];

const centred = { alignItems: 'center', justifyContent: 'center' };

/** Arrangements that many styles begin with. */
export const layout = {
    centred,
    row: { flexDirection: 'row', alignItems: 'center' },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
    circle: (size) => ({ ...centred, width: size, height: size, borderRadius: radii.pill }),
    column: (maxWidth) => ({ width: '100%', maxWidth, alignSelf: 'center' }),
};

// Every role is set, or Paper's lavender shows through.
export const paperTheme = {
    ...DefaultTheme,
    colors: {
        primary: colors.navy,
        onPrimary: colors.onPrimary,
        primaryContainer: colors.primarySoft,
        onPrimaryContainer: colors.primary,
        secondary: colors.secondary,
        onSecondary: colors.onPrimary,
        secondaryContainer: colors.primarySoft,
        onSecondaryContainer: colors.primary,
        tertiary: colors.success,
        onTertiary: colors.onWarning,
        tertiaryContainer: colors.warningSoft,
        onTertiaryContainer: colors.text,
        error: colors.danger,
        onError: colors.onPrimary,
        errorContainer: colors.errorSoft,
        onErrorContainer: colors.error,
        background: colors.background,
        onBackground: colors.text,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.background,
        onSurfaceVariant: colors.textMuted,
        surfaceDisabled: colors.border,
        onSurfaceDisabled: colors.outline,
        outline: colors.outline,
        outlineVariant: colors.border,
        inverseSurface: colors.charcoal,
        inverseOnSurface: colors.onPrimary,
        inversePrimary: colors.onPrimaryMuted,
        shadow: colors.black,
        scrim: colors.black,
        backdrop: colors.scrim,
        elevation: {
            level0: colors.transparent,
            level1: colors.surface,
            level2: colors.surface,
            level3: colors.surface,
            level4: colors.surface,
            level5: colors.surface,
        },
    },
};

// Paper's Babel plugin does not know this theme as MD3LightTheme, and would bundle all of Paper.
import { DefaultTheme } from 'react-native-paper';

export const colors = {
    primary: '#1E3A8A',
    primarySoft: '#DBE6FE',
    secondary: '#3B82F6',
    link: '#1D4ED8',
    background: '#F3F4F6',
    surface: '#FFFFFF',
    text: '#111827',
    textMuted: '#4B5563',
    onPrimary: '#FFFFFF',
    onPrimaryMuted: '#C7D6FB',
    onPrimaryWash: 'rgba(255, 255, 255, 0.16)',
    border: '#E5E7EB',
    outline: '#858D9A',
    success: '#10B981',
    warning: '#F59E0B',
    warningSoft: '#FEF3C7',
    error: '#B91C1C',
    errorSoft: '#FEE2E2',
    scrim: 'rgba(0, 0, 0, 0.6)',
    black: '#000000',
    transparent: 'transparent',
};

export const spacing = { xs: 4, sm: 8, md: 16, lg: 20, xl: 30, xxl: 40 };
export const radii = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 30 };
export const fontSizes = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, display: 32 };

export const TOUCH_TARGET = 44;
export const ADD_BUTTON_CLEARANCE = 88;
export const COLUMN_WIDTH = 680;
export const SOFT_SHADOW = '0 1px 4px rgba(17, 24, 39, 0.1)';

// Every role is set, or Paper's lavender shows through.
export const paperTheme = {
    ...DefaultTheme,
    colors: {
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        primaryContainer: colors.primarySoft,
        onPrimaryContainer: colors.primary,
        secondary: colors.secondary,
        onSecondary: colors.onPrimary,
        secondaryContainer: colors.primarySoft,
        onSecondaryContainer: colors.primary,
        tertiary: colors.success,
        onTertiary: colors.text,
        tertiaryContainer: colors.warningSoft,
        onTertiaryContainer: colors.text,
        error: colors.error,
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
        inverseSurface: colors.text,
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

import { StyleSheet } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

/** How far above the keyboard a phone keeps the caret, so that the toolbar does not cover it. */
export const CARET_CLEARANCE = TOUCH_TARGET + spacing.xxl;

export const TOOLBAR_HEIGHT = TOUCH_TARGET + 5;

export const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        justifyContent: 'space-evenly',
        alignItems: 'center',
        height: TOOLBAR_HEIGHT,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface,
    },
    tool: { borderRadius: radii.sm },
    pressed: { backgroundColor: colors.navy },
});

import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH, layout, spacing, TOUCH_TARGET } from '../../../../constants/theme';

/** What is left inside a card once the list's margins, its padding and its button are taken. */
export const getContentWidth = (windowWidth) =>
    Math.min(windowWidth, COLUMN_WIDTH) - 3 * spacing.md - TOUCH_TARGET - spacing.sm;

export const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingStart: spacing.md, paddingTop: spacing.xs },
    // Balances the button at the card's end.
    fold: { paddingVertical: spacing.xs, paddingStart: TOUCH_TARGET + spacing.sm },
    byline: { ...layout.row, gap: spacing.sm },
    names: { flex: 1 },
    jump: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start', justifyContent: 'center' },
});

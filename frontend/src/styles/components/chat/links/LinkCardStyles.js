import { StyleSheet } from 'react-native';

import { colors, LARGEST_TEXT_SCALE, layout, radii, spacing } from '../../../../constants/theme';

export const WIDEST_CARD = 320;
export const COVER_WIDTH = 80;

// Three lines of a title and a fact, or two of each.
const TEXT_HEIGHT = 78;

export const getCardHeight = (fontScale) =>
    TEXT_HEIGHT * Math.min(fontScale, LARGEST_TEXT_SCALE) + 2 * spacing.xs;

export const styles = StyleSheet.create({
    card: {
        maxWidth: '100%',
        flexDirection: 'row',
        marginVertical: spacing.xs,
        borderRadius: radii.md,
        overflow: 'hidden',
        backgroundColor: colors.background,
    },
    cover: { width: COVER_WIDTH, height: '100%' },
    blank: { ...layout.centred, backgroundColor: colors.border },
    texts: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});

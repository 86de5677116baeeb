import { StyleSheet } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const BUBBLE_BORDER = 1;
export const BUBBLE_PADDING = 12;
export const PICTURE_PADDING = 4;

export const styles = StyleSheet.create({
    bubble: {
        flexShrink: 1,
        minWidth: 72,
        gap: 2,
        paddingHorizontal: BUBBLE_PADDING,
        paddingTop: spacing.sm,
        paddingBottom: 6,
        borderRadius: 18,
        borderWidth: BUBBLE_BORDER,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    own: { borderColor: colors.navy, backgroundColor: colors.navy },
    removed: { backgroundColor: colors.transparent },
    opener: { borderTopStartRadius: radii.xs },
    ownOpener: { borderTopEndRadius: radii.xs },
    pictured: { paddingHorizontal: PICTURE_PADDING, paddingTop: PICTURE_PADDING },
    inset: { paddingHorizontal: BUBBLE_PADDING - PICTURE_PADDING },
    emoji: { fontSize: 40, lineHeight: 52 },
    foldButton: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    removedLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    removedText: { flexShrink: 1 },
    stamp: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.xs,
    },
    time: { flexShrink: 1 },
});

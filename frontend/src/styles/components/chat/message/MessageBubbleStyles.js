import { PixelRatio, StyleSheet } from 'react-native';

import {
    colors,
    LARGEST_TEXT_SCALE,
    layout,
    radii,
    ring,
    spacing,
    TOUCH_TARGET,
} from '../../../../constants/theme';

export const BUBBLE_PADDING = 12;
export const MARK_SIZE = 15;
const WIDEST_DIGIT = 6.8;

/**
 * The blank that ends a text, so that its last line leaves room for the stamp or wraps. It is an
 * estimate, since measuring would lay out each row twice.
 */
export const getStampRoom = ({ words, marks, status }) => ({
    height: 1,
    width:
        spacing.sm +
        words.length * WIDEST_DIGIT * Math.min(PixelRatio.getFontScale(), LARGEST_TEXT_SCALE) +
        (marks.length + (status ? 1 : 0)) * (MARK_SIZE + spacing.xs),
});

export const stampPlaces = StyleSheet.create({
    start: { position: 'absolute', bottom: 6, start: 10 },
    end: { position: 'absolute', bottom: 6, end: 10 },
    over: {
        position: 'absolute',
        bottom: spacing.sm,
        end: spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: 1,
        borderRadius: radii.pill,
        backgroundColor: colors.scrim,
        pointerEvents: 'none',
    },
});

export const styles = StyleSheet.create({
    bubble: {
        flexShrink: 1,
        minWidth: 72,
        gap: 2,
        paddingHorizontal: BUBBLE_PADDING,
        paddingTop: spacing.sm,
        paddingBottom: spacing.sm,
        borderRadius: radii.bubble,
        backgroundColor: colors.surface,
    },
    own: { backgroundColor: colors.navy },
    concerning: { boxShadow: ring(colors.warning) },
    removed: { borderWidth: 1, borderColor: colors.glow, backgroundColor: colors.transparent },
    opener: { borderTopStartRadius: radii.xs },
    ownOpener: { borderTopEndRadius: radii.xs },
    pictured: { paddingHorizontal: 0, gap: spacing.xs },
    flushTop: { paddingTop: 0 },
    flushBottom: { paddingBottom: 0 },
    bare: { paddingBottom: 0, backgroundColor: colors.transparent },
    inset: { paddingHorizontal: BUBBLE_PADDING },
    emoji: { fontSize: 40, lineHeight: 52 },
    foldButton: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    removedLine: { ...layout.row, gap: 6 },
    removedText: { flexShrink: 1 },
    stamp: { ...layout.row, justifyContent: 'flex-end', gap: spacing.xs },
    time: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const COVER_SHAPE = 16 / 9;

export const styles = StyleSheet.create({
    card: { marginBottom: spacing.md, borderRadius: radii.md },
    texts: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 12 },
    unread: { top: 12, start: 12, backgroundColor: colors.danger },
    reactions: { start: 12, bottom: 12 },
    date: { marginTop: spacing.xs, fontWeight: '600' },
});

const placeCoverBeside = (width, minHeight) => ({
    shape: width / minHeight,
    ...StyleSheet.create({
        card: { flexDirection: 'row-reverse' },
        frame: { width, minHeight, backgroundColor: colors.border },
        cover: { flex: 1 },
        texts: { flex: 1, justifyContent: 'center' },
    }),
});

// Each is reversed: the cover is seen first, but the title is read out first.
export const LAYOUTS = {
    tall: StyleSheet.create({
        card: { flexDirection: 'column-reverse' },
        cover: { aspectRatio: COVER_SHAPE, backgroundColor: colors.border },
    }),
    wide: placeCoverBeside(264, 164),
    // Low enough for a few results, and their matches, to show above a keyboard.
    found: placeCoverBeside(96, 128),
};

import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const COVER_SHAPE = 16 / 9;

const SIDE = { width: 264, minHeight: 164 };
export const SIDE_COVER_SHAPE = SIDE.width / SIDE.minHeight;

export const styles = StyleSheet.create({
    card: { marginBottom: spacing.md, borderRadius: radii.md },
    cover: { aspectRatio: COVER_SHAPE, backgroundColor: colors.border },
    texts: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 12 },
    sideBySide: { flexDirection: 'row' },
    side: { ...SIDE, backgroundColor: colors.border },
    sideCover: { flex: 1 },
    sideTexts: { flex: 1, justifyContent: 'center' },
    unread: { top: 12, start: 12, backgroundColor: colors.danger },
    reactions: { start: 12, bottom: 12 },
    date: { marginTop: spacing.xs, fontWeight: '600' },
});

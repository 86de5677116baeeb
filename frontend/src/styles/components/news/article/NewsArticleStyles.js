import { StyleSheet } from 'react-native';

import { colors, fontSizes, layout, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    article: { gap: spacing.md },
    head: { gap: spacing.xs, paddingHorizontal: spacing.md },
    versions: {
        ...layout.wrappingRow,
        alignItems: 'center',
        gap: spacing.sm,
        marginVertical: -spacing.sm,
        paddingHorizontal: spacing.md,
    },
    body: { paddingHorizontal: spacing.md },
    text: { fontSize: fontSizes.lg, lineHeight: 30 },
    blocks: { gap: spacing.md },
    heading: { marginTop: spacing.sm, marginBottom: -spacing.sm },
    minorHeading: { marginBottom: -spacing.sm },
    bold: { fontWeight: '700' },
    italic: { fontStyle: 'italic' },
    tinted: { fontStyle: 'normal', backgroundColor: colors.warningSoft },
    list: { gap: spacing.xs },
    row: { flexDirection: 'row', gap: spacing.sm },
    reversedRow: { flexDirection: 'row-reverse', gap: spacing.sm },
    marker: { minWidth: spacing.lg },
    besideMarker: { flex: 1, gap: spacing.sm },
    quoteBar: {
        width: spacing.xs,
        marginHorizontal: spacing.xs,
        borderRadius: radii.xs,
        backgroundColor: colors.secondary,
    },
    album: { gap: spacing.sm, padding: spacing.md, backgroundColor: colors.background },
});

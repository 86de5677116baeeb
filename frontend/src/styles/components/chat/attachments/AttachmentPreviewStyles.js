import { StyleSheet } from 'react-native';

import { colors, COLUMN_WIDTH, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.black },
    column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
    heading: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
    title: { flex: 1, marginHorizontal: spacing.sm },
    foot: { gap: spacing.sm, padding: 12 },
    choices: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingTop: 12,
    },
});

import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
    badge: {
        ...layout.centred,
        width: 60,
        height: 60,
        borderRadius: radii.md,
        backgroundColor: colors.navy,
    },
    cancelledBadge: { backgroundColor: colors.charcoal },
    month: { marginTop: -spacing.xs, textTransform: 'uppercase' },
    titleRow: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
    },
    title: { flexShrink: 1 },
    facts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});

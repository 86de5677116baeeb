import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    name: { flexShrink: 1 },
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingStart: spacing.xs,
        paddingEnd: 6,
        borderRadius: radii.pill,
    },
    editor: { backgroundColor: colors.warning },
    former: { backgroundColor: colors.border },
});

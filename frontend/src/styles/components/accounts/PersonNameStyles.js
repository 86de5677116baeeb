import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    line: { ...layout.row, gap: 6, maxWidth: '100%' },
    name: { flexShrink: 1 },
    badge: {
        ...layout.row,
        gap: 2,
        paddingStart: spacing.xs,
        paddingEnd: 6,
        borderRadius: radii.pill,
    },
    editor: { backgroundColor: colors.warning },
    former: { backgroundColor: colors.border },
});

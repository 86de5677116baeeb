import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    tag: {
        position: 'absolute',
        end: 12,
        bottom: 12,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.scrim,
        pointerEvents: 'none',
    },
    text: { fontWeight: '600' },
});

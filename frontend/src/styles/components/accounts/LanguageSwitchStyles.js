import { StyleSheet } from 'react-native';

import { colors, radii, ring, spacing, TOUCH_TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        alignSelf: 'flex-end',
        borderRadius: radii.pill,
        backgroundColor: colors.onPrimaryWash,
    },
    choice: {
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
    },
    chosen: { backgroundColor: colors.surface, boxShadow: ring(colors.onPrimaryMuted) },
});

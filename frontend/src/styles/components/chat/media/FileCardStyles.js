import { StyleSheet } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    icon: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: radii.md,
        alignItems: 'center',
        justifyContent: 'center',
    },
    texts: { flex: 1, alignItems: 'flex-start' },
    name: { maxWidth: '100%' },
});

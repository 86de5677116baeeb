import { StyleSheet } from 'react-native';

import { layout, spacing, TOUCH_TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
    headerButton: {
        ...layout.row,
        minHeight: TOUCH_TARGET,
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
    },
});

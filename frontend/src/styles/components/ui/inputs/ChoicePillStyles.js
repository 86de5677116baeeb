import { StyleSheet } from 'react-native';

import { colors, radii, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    pill: {
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    chosen: { backgroundColor: colors.navy, borderColor: colors.navy },
});

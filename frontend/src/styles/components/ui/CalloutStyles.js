import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../constants/theme';

export const LOOKS = {
    info: {
        icon: 'information-outline',
        backgroundColor: colors.primarySoft,
        color: colors.primary,
    },
    warning: { icon: 'alert-outline', backgroundColor: colors.warningSoft, color: colors.text },
    error: { icon: 'alert-circle-outline', backgroundColor: colors.errorSoft, color: colors.error },
};

export const styles = StyleSheet.create({
    callout: { flexDirection: 'row', gap: spacing.sm, padding: 12, borderRadius: radii.sm },
    content: { flex: 1, gap: spacing.xs },
    actions: layout.wrappingRow,
    button: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start', marginTop: spacing.xs },
});

import { StyleSheet } from 'react-native';

import { colors, fontSizes, layout, radii, ring } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    outline: {
        ...layout.row,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radii.sm,
        backgroundColor: colors.surface,
    },
    reversed: { flexDirection: 'row-reverse' },
    focused: { borderColor: colors.primary, boxShadow: ring(colors.primary) },
    invalid: { borderColor: colors.error, boxShadow: ring(colors.error) },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingHorizontal: 12,
        fontSize: fontSizes.md,
        color: colors.text,
        // The outline around the whole field shows focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    wrapping: { paddingVertical: 12, lineHeight: 24, textAlignVertical: 'top' },
    multiline: { minHeight: 104 },
});

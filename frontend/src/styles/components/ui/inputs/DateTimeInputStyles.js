import { StyleSheet } from 'react-native';

import { colors, fontSizes, spacing } from '../../../../constants/theme';

const FIELD = { minHeight: 48, paddingInline: 12 };

export const styles = StyleSheet.create({
    field: { ...FIELD, gap: spacing.sm },
    text: { flex: 1 },
    wheels: { alignSelf: 'center' },
});

// Plain CSS, for the browser's own element.
export const BROWSER_INPUT = {
    ...FIELD,
    flex: 1,
    minWidth: 0,
    border: 0,
    outline: 0,
    background: colors.transparent,
    color: colors.text,
    fontFamily: 'system-ui, sans-serif',
    fontSize: fontSizes.md,
};

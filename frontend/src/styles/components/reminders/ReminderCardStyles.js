import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: 12, paddingStart: spacing.md, paddingVertical: 14 },
    time: { minWidth: 48, fontVariant: ['tabular-nums'] },
    // In line with the card's own button.
    calendar: { marginTop: spacing.xs - 14, marginStart: -12, marginEnd: -spacing.xs },
    details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});

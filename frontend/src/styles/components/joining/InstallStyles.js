import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    offer: { ...layout.row, paddingEnd: spacing.xs, backgroundColor: colors.primarySoft },
    fill: { flex: 1 },
    steps: { gap: spacing.md, padding: spacing.md },
    step: { flexDirection: 'row', gap: spacing.md },
});

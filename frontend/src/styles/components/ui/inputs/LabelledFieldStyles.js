import { StyleSheet } from 'react-native';

import { spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    footer: { flexDirection: 'row', gap: spacing.sm },
    message: { flex: 1 },
});

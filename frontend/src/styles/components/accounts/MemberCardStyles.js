import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { ...layout.row, gap: 12, padding: 12, paddingEnd: spacing.xs },
    texts: { flex: 1, alignItems: 'flex-start' },
    bio: { marginVertical: spacing.xs },
    // The row has padding of its own, and must line up with the dialog's text.
    option: { marginHorizontal: -spacing.md },
});

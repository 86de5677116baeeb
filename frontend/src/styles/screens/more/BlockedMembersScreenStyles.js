import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    list: { flexGrow: 1, padding: spacing.md },
    person: { ...layout.row, gap: 12, padding: 12, paddingEnd: 0 },
    name: { flex: 1 },
});

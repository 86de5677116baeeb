import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    list: { flexGrow: 1, padding: spacing.md },
    person: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingEnd: 0 },
    name: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { layout } from '../../../constants/theme';

export const styles = StyleSheet.create({
    person: { ...layout.row, gap: 12, padding: 12, paddingEnd: 0 },
    name: { flex: 1 },
});

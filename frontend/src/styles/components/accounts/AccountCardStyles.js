import { StyleSheet } from 'react-native';

import { layout } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: layout.row,
    texts: { flex: 1 },
});

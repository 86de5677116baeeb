import { StyleSheet } from 'react-native';

import { layout } from '../../../constants/theme';

export const styles = StyleSheet.create({
    offer: { borderRadius: 0 },
    actions: layout.wrappingRow,
});

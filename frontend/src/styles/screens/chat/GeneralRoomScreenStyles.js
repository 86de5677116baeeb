import { StyleSheet } from 'react-native';

import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.room },
    empty: { flexGrow: 1 },
});

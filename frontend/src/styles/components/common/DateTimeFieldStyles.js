import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start' },
    input: { flex: 1 },
});

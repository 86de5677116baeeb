import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    texts: { flex: 1 },
});

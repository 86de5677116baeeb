import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start' },
    input: { flex: 1 },
    // Into the card's padding, or a small phone clips the time.
    clear: { marginTop: 3, marginEnd: -12 },
});

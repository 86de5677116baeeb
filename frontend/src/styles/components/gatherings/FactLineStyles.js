import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    line: { maxWidth: '100%', flexDirection: 'row', gap: 6 },
    icon: { marginTop: 2 },
    text: { flexShrink: 1 },
});

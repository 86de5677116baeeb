import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    screen: { flex: 1 },
    empty: { flexGrow: 1 },
});

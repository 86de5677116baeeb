import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    title: { fontWeight: '600' },
    body: { minHeight: 200 },
});

import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap' },
});

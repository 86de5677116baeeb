import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    offer: { borderRadius: 0 },
    actions: { flexDirection: 'row', flexWrap: 'wrap' },
});

import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    contact: { maxWidth: '100%', alignItems: 'flex-start' },
    centred: { alignItems: 'center' },
});

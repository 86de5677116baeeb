import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
});

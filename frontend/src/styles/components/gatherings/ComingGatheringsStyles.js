import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    sections: { gap: 12 },
});

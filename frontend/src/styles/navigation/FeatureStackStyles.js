import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // Without flex the web lets the page scroll instead of the screen.
    card: { flex: 1 },
});

import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // Clear of the tab bar and the chat's composer.
    wrapper: { bottom: 124 },
});

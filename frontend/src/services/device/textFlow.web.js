import { StyleSheet } from 'react-native';

// Without a width to keep to, a browser lets one long word run out of its card.
const styles = StyleSheet.create({ text: { textAlign: 'start', maxWidth: '100%' } });

export const getTextFlow = (direction) => ({ dir: direction, style: styles.text });

// As on phones, a field grows with its text.
export const getInputFlow = (direction) => ({
    dir: direction,
    style: { textAlign: 'start', fieldSizing: 'content' },
});

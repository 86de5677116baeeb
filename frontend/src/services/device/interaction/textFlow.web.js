import { StyleSheet } from 'react-native';

// Without a width to keep to, a browser lets one long word run out of its card or row.
const styles = StyleSheet.create({ text: { textAlign: 'start', minWidth: 0, maxWidth: '100%' } });

export const getTextFlow = (direction) => ({ dir: direction, style: styles.text });

// As on phones, a field grows with its text, and each of its paragraphs can run its own way.
export const getInputFlow = (direction, hasParagraphs) => ({
    dir: direction,
    style: {
        textAlign: 'start',
        fieldSizing: 'content',
        unicodeBidi: hasParagraphs ? 'plaintext' : 'normal',
    },
});

export const getLanguageProps = (language) => ({ lang: language ?? undefined });

export const getProseRole = (role) => role;

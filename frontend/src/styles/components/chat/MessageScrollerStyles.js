import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const browserStyles = {
    scroller: {
        flex: '1 1 0',
        display: 'flex',
        flexDirection: 'column',
        overflowX: 'hidden',
        overflowY: 'auto',
        // The list does its own anchoring, which also works in Safari.
        overflowAnchor: 'none',
        overscrollBehavior: 'contain',
        outlineOffset: -2,
        contain: 'strict',
        // Lets the browser scroll it without painting it again.
        willChange: 'scroll-position',
    },
    content: { flex: 'none', position: 'relative', marginTop: 'auto' },
    row: { position: 'absolute', width: '100%', contain: 'layout style' },
};

export const styles = StyleSheet.create({
    content: { paddingBottom: spacing.sm },
});

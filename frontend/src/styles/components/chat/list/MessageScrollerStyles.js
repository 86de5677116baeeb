import { StyleSheet } from 'react-native';

import { spacing } from '../../../../constants/theme';

export const browserStyles = {
    // Were the scroller itself a flex item, each new row would lay out the whole page again.
    frame: { flex: '1 1 0', position: 'relative' },
    scroller: {
        position: 'absolute',
        inset: 0,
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
    row: {
        position: 'absolute',
        width: '100%',
        display: 'flex',
        flexDirection: 'column',
        contain: 'content',
    },
};

export const styles = StyleSheet.create({
    content: { paddingBottom: spacing.sm },
});

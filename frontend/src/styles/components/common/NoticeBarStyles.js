import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH } from '../../../constants/theme';

export const styles = StyleSheet.create({
    layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        alignSelf: 'center',
        // Clear of the tab bar and the chat's composer.
        marginBottom: 124,
        pointerEvents: 'box-none',
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    text: { flex: 1 },
    buttons: { flexDirection: 'row', alignItems: 'center', marginVertical: -8, marginEnd: -12 },
});

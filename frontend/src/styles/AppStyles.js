import { StyleSheet } from 'react-native';

import { colors, COLUMN_WIDTH, SOFT_SHADOW } from '../constants/theme';

export const styles = StyleSheet.create({
    window: { flex: 1, backgroundColor: colors.border },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        alignSelf: 'center',
        backgroundColor: colors.background,
        boxShadow: SOFT_SHADOW,
    },
});

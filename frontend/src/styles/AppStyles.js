import { StyleSheet } from 'react-native';

import { APP_WIDTH, colors, SOFT_SHADOW } from '../constants/theme';

export const styles = StyleSheet.create({
    window: { flex: 1, backgroundColor: colors.margin },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: APP_WIDTH,
        alignSelf: 'center',
        backgroundColor: colors.background,
        boxShadow: SOFT_SHADOW,
    },
});

import { StyleSheet } from 'react-native';

import { APP_WIDTH, colors, layout, SOFT_SHADOW } from '../constants/theme';

export const styles = StyleSheet.create({
    window: { flex: 1, backgroundColor: colors.margin },
    column: {
        ...layout.column(APP_WIDTH),
        flex: 1,
        backgroundColor: colors.background,
        boxShadow: SOFT_SHADOW,
    },
});

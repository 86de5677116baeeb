import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    backdrop: {
        flex: 1,
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.danger,
    },
    row: { flexDirection: 'row', alignItems: 'flex-start', backgroundColor: colors.surface },
    content: { flex: 1 },
    button: { margin: spacing.xs },
});

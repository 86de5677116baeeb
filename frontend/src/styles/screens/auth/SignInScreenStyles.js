import { StyleSheet } from 'react-native';

import { layout, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1 },
    body: {
        ...layout.column(420),
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.lg,
        paddingBottom: spacing.lg,
    },
    welcome: { alignItems: 'center', gap: spacing.xs },
    mark: { width: 64, height: 64 },
    card: { padding: spacing.lg, borderRadius: radii.xl },
    forgot: { marginVertical: -spacing.sm },
});

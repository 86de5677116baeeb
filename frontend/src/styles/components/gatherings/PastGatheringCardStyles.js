import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: spacing.sm },
    cover: { width: 96, height: 96, borderRadius: radii.sm },
    noCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
    facts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});

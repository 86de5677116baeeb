import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { ...layout.row, gap: 12, padding: spacing.sm },
    cover: { width: 96, height: 96, borderRadius: radii.sm },
    noCover: { ...layout.centred, backgroundColor: colors.background },
    facts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});

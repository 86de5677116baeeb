import { StyleSheet } from 'react-native';

import { layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    card: { ...layout.row, gap: spacing.xs },
    opener: { ...layout.row, flex: 1, gap: spacing.sm },
    icon: { ...layout.centred, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radii.md },
    texts: { flex: 1, alignItems: 'flex-start' },
    name: { maxWidth: '100%' },
});

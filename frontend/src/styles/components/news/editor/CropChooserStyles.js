import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../../constants/theme';

// With its buttons, it fits a card on a screen 320 wide.
export const WHOLE_BOX = { width: 200, height: 220 };

export const styles = StyleSheet.create({
    chooser: { gap: spacing.sm, paddingTop: spacing.sm },
    stage: { ...layout.centred, gap: spacing.sm },
    upright: { flexDirection: 'row' },
    whole: { touchAction: 'none', userSelect: 'none', cursor: 'pointer' },
    layers: { flex: 1, pointerEvents: 'none' },
    cut: { backgroundColor: colors.scrim },
    frame: { borderWidth: 3, borderColor: colors.secondary },
    buttons: { gap: spacing.sm },
    button: { backgroundColor: colors.primarySoft },
});

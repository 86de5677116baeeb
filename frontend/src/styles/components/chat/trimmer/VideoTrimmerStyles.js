import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const WEB_VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

export const styles = StyleSheet.create({
    stage: { flex: 1, justifyContent: 'center', gap: spacing.sm },
    note: { padding: spacing.lg },
    summary: { ...layout.row, gap: 12, padding: 12 },
    play: { borderRadius: radii.pill, backgroundColor: colors.onPrimaryWash },
    length: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../constants/theme';

export const THUMBNAIL_SIZE = 60;
export const STRIP_PADDING = 12;

export const styles = StyleSheet.create({
    slides: { backgroundColor: colors.border },
    frame: layout.centred,
    backdrop: { opacity: 0.55, pointerEvents: 'none' },
    strip: { flexGrow: 1, paddingHorizontal: STRIP_PADDING, paddingTop: spacing.sm },
    caption: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
    thumbnail: { width: THUMBNAIL_SIZE },
});

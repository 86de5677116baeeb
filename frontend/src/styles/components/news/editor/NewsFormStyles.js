import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../../constants/theme';

import { TOOLBAR_HEIGHT } from './FormattingFrameStyles';

export const styles = StyleSheet.create({
    versions: { gap: spacing.md },
    // In place of the hidden toolbar, so that the page's end does not jump.
    toolbarRoom: { height: TOOLBAR_HEIGHT - spacing.md },
    head: {
        ...layout.wrappingRow,
        alignItems: 'center',
        columnGap: spacing.sm,
        marginVertical: -spacing.sm,
    },
    grow: { flexGrow: 1 },
    title: { fontWeight: '600' },
    body: { minHeight: 200 },
    inset: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
    sheet: { paddingHorizontal: spacing.md, gap: spacing.md },
});

import { StyleSheet } from 'react-native';

import { colors, COLUMN_WIDTH, layout, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const AVATAR_SIZE = 32;
const ROW_PADDING = 2;
const AVATAR_COLUMN = AVATAR_SIZE + spacing.sm;

/** Three quarters of the room, or less where the avatar and a button would not fit beside it. */
export const getBubbleWidth = (windowWidth) => {
    const width = Math.min(windowWidth, COLUMN_WIDTH);
    return Math.floor(
        Math.min(0.75 * width, width - 2 * spacing.sm - AVATAR_COLUMN - TOUCH_TARGET)
    );
};

export const styles = StyleSheet.create({
    // Opaque, since it slides over the reply arrow.
    row: {
        paddingHorizontal: spacing.sm,
        paddingVertical: ROW_PADDING,
        backgroundColor: colors.room,
    },
    runOpener: { paddingTop: 6 },
    line: { flexDirection: 'row', alignItems: 'flex-start' },
    ownLine: { flexDirection: 'row-reverse' },
    avatar: { marginEnd: spacing.sm },
    indented: { paddingStart: AVATAR_COLUMN },
    beside: {
        ...layout.wrappingRow,
        flex: 1,
        minWidth: TOUCH_TARGET,
        // A row of one line is just as tall as its button.
        marginVertical: -ROW_PADDING,
        alignSelf: 'center',
    },
    actions: { ...layout.centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
    reactions: { paddingStart: AVATAR_COLUMN + spacing.sm },
    ownReactions: { justifyContent: 'flex-end', paddingEnd: spacing.sm },
    failure: {
        alignSelf: 'flex-end',
        alignItems: 'flex-end',
        maxWidth: '85%',
        gap: spacing.xs,
        paddingVertical: spacing.xs,
    },
    failureButtons: { ...layout.wrappingRow, justifyContent: 'flex-end', gap: spacing.xs },
    replyBackdrop: { ...layout.centred, width: 72, height: '100%', alignSelf: 'flex-end' },
    glow: { ...StyleSheet.absoluteFill, backgroundColor: colors.glow },
});

import { useEffect, useState, memo } from 'react';
import { Animated, View } from 'react-native';

import { colors } from '../../../constants/theme';
import { AVATAR_SIZE, styles } from '../../../styles/components/chat/message/MessageRowStyles';
import PersonAvatar from '../../accounts/PersonAvatar';
import Glyph from '../../ui/Glyph';
import SwipeTrack from '../../ui/SwipeTrack';
import { DayPill, FoldLine, UnreadDivider } from '../list/RoomMarkers';
import SelectionBox from '../selection/SelectionBox';

import MessageBubble from './MessageBubble';
import MessagePress from './MessagePress';
import ReactionTally from './ReactionTally';
import RowButtons from './RowButtons';
import SendFailure from './SendFailure';

const REPLY_BACKDROP = (
    <View style={styles.replyBackdrop}>
        <Glyph name="reply" color={colors.primary} />
    </View>
);

const FADE = { toValue: 0, delay: 1500, duration: 1000, useNativeDriver: false };

// A row is mounted anew each time that a scroll returns to it.
const fadedJumps = new WeakSet();

/** Lights up the row that a `jump` has led to, then fades. */
const JumpGlow = ({ jump }) => {
    const [opacity] = useState(() => new Animated.Value(fadedJumps.has(jump) ? 0 : 1));
    useEffect(() => {
        if (fadedJumps.has(jump)) return;
        opacity.setValue(1);
        const fade = Animated.timing(opacity, FADE);
        fade.start(({ finished }) => finished && fadedJumps.add(jump));
        return fade.stop;
    }, [jump, opacity]);
    return <Animated.View style={[styles.glow, { opacity }]} />;
};

// On a voice note or a video, a tap or a sideways drag seeks.
const seeks = ({ type }) => type === 'voice' || type === 'video';

const SwipeToReply = ({ row, onReply, children }) =>
    seeks(row) ? (
        children
    ) : (
        <SwipeTrack backdrop={REPLY_BACKDROP} onSwiped={() => onReply(row)}>
            {children}
        </SwipeTrack>
    );

/** One message in the room, with the markers above it. A result of a filter stands by itself. */
const MessageRow = ({ row, hasDayPill, hasUnreadDivider, jump, handlers, ...bubble }) => {
    const { isOwn } = row;
    const { opensRun, isResult } = bubble;
    const openActions = () => handlers.openActions(row);
    const showInChat = isResult && row.seq ? () => handlers.jumpTo(row.seq) : undefined;
    const hasAvatar = opensRun && !isOwn;

    // Made once, so that a mouse passing over the row does not render them again.
    const message = (
        <>
            {hasAvatar && (
                <PersonAvatar person={row.sender} size={AVATAR_SIZE} style={styles.avatar} />
            )}
            <MessageBubble row={row} handlers={handlers} {...bubble} />
        </>
    );
    const renderLine = (isActive) => (
        <>
            {message}
            <RowButtons
                row={row}
                isActive={isActive}
                onShowInChat={showInChat}
                onOpenActions={openActions}
            />
        </>
    );

    return (
        <>
            {hasDayPill && <DayPill when={row.createdAt} />}
            {hasUnreadDivider && <UnreadDivider />}
            {row.fold ? (
                <FoldLine fold={row.fold} />
            ) : (
                <SwipeToReply row={row} onReply={handlers.reply}>
                    <View style={[styles.row, opensRun && styles.runOpener]}>
                        {jump && <JumpGlow jump={jump} />}
                        <SelectionBox messages={row.parts ?? [row]} />
                        <MessagePress
                            onPress={seeks(row) ? undefined : showInChat}
                            onLongPress={openActions}
                            style={[
                                styles.line,
                                isOwn ? styles.ownLine : !hasAvatar && styles.indented,
                            ]}
                        >
                            {renderLine}
                        </MessagePress>
                        {row.reactions.length > 0 && (
                            <ReactionTally
                                row={row}
                                style={isOwn ? styles.ownReactions : styles.reactions}
                            />
                        )}
                        {row.localStatus === 'failed' && <SendFailure row={row} />}
                    </View>
                </SwipeToReply>
            )}
        </>
    );
};

export default memo(MessageRow);

import { View } from 'react-native';

import { useDirection } from '../../../hooks/useDirection';
import { SERVER_URL } from '../../../services/device/serverAddress';
import { WIDEST_MOSAIC } from '../../../styles/components/chat/albums/AlbumStyles';
import {
    BUBBLE_PADDING,
    getStampRoom,
    stampPlaces,
    styles,
} from '../../../styles/components/chat/message/MessageBubbleStyles';
import { isPictured } from '../../../utils/chat/albums';
import { findStampPlace } from '../../../utils/chat/stampPlace';
import { fitMediaBox } from '../../../utils/media/mediaFormats';
import { getShownMedia } from '../../../utils/media/shownMedia';
import { splitOffCards } from '../../../utils/text/forumLinks';
import PersonName from '../../accounts/PersonName';

import MessageContent from './MessageContent';
import MessageStamp, { useStamp } from './MessageStamp';

const getPictureWidth = (row, room) =>
    row.parts ? Math.min(room, WIDEST_MOSAIC) : fitMediaBox(getShownMedia(row), room).width;

const MessageBubble = ({ row, opensRun, isResult, highlight, bubbleWidth, handlers }) => {
    const { isOwn, deletedAt } = row;
    const isOnNavy = isOwn && !deletedAt;
    const hasName = opensRun && !isOwn;
    const hasPicture = !deletedAt && isPictured(row);
    const opensWithPicture = hasPicture && !hasName && !row.replyTo;
    const inset = hasPicture && styles.inset;
    const frame = hasPicture ? 0 : 2 * BUBBLE_PADDING;
    const room = bubbleWidth - frame;
    // A caption or a name wraps at the picture's edge.
    const contentWidth = hasPicture ? getPictureWidth(row, room) : room;

    const stamp = useStamp(row, { hasStatus: isOnNavy, hasDay: isResult });
    const direction = useDirection();
    const { cards, words } = splitOffCards(row.text, SERVER_URL);
    const endsWithCard = cards.length > 0 && !words;
    // A result shows its day too, and only a part of its text.
    const place =
        isResult || endsWithCard ? 'below' : findStampPlace({ ...row, text: words }, direction);
    const isOnLastLine = place === 'start' || place === 'end';

    return (
        <View
            style={[
                styles.bubble,
                isOnNavy && styles.own,
                row.concern && styles.concerning,
                deletedAt && styles.removed,
                hasPicture && styles.pictured,
                opensWithPicture && styles.flushTop,
                place === 'over' && (opensWithPicture ? styles.bare : styles.flushBottom),
                opensRun && !opensWithPicture && (isOwn ? styles.ownOpener : styles.opener),
                { maxWidth: contentWidth + frame },
            ]}
        >
            {hasName && <PersonName person={row.sender} tone="primary" style={inset} />}
            <MessageContent
                row={row}
                isOnNavy={isOnNavy}
                highlight={highlight}
                width={contentWidth}
                textStyle={inset}
                trailer={isOnLastLine && <View style={getStampRoom(stamp)} />}
                handlers={handlers}
            />
            <MessageStamp
                {...stamp}
                ground={place === 'over' ? 'photo' : isOnNavy ? 'navy' : 'surface'}
                style={place === 'below' ? inset : stampPlaces[place]}
            />
        </View>
    );
};

export default MessageBubble;

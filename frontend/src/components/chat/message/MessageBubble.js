import { View } from 'react-native';

import {
    BUBBLE_BORDER,
    BUBBLE_PADDING,
    PICTURE_PADDING,
    styles,
} from '../../../styles/components/chat/message/MessageBubbleStyles';
import { fitMediaBox } from '../../../utils/media/mediaFormats';
import { getShownMedia } from '../../../utils/media/shownMedia';
import PersonName from '../../accounts/PersonName';

import MessageContent from './MessageContent';
import MessageStamp from './MessageStamp';

const MessageBubble = ({ row, opensRun, isResult, highlight, bubbleWidth, handlers }) => {
    const { isOwn, deletedAt } = row;
    const isOnNavy = isOwn && !deletedAt;
    const hasPicture = !deletedAt && (row.type === 'image' || row.type === 'video');
    const inset = hasPicture && styles.inset;
    const frame = 2 * ((hasPicture ? PICTURE_PADDING : BUBBLE_PADDING) + BUBBLE_BORDER);
    const room = bubbleWidth - frame;
    // A caption or a name wraps at the picture's edge.
    const contentWidth = hasPicture ? fitMediaBox(getShownMedia(row), room).width : room;

    return (
        <View
            style={[
                styles.bubble,
                isOnNavy && styles.own,
                deletedAt && styles.removed,
                hasPicture && styles.pictured,
                opensRun && (isOwn ? styles.ownOpener : styles.opener),
                { maxWidth: contentWidth + frame },
            ]}
        >
            {opensRun && !isOwn && <PersonName person={row.sender} tone="primary" style={inset} />}
            <MessageContent
                row={row}
                isOnNavy={isOnNavy}
                highlight={highlight}
                width={contentWidth}
                textStyle={inset}
                handlers={handlers}
            />
            <MessageStamp row={row} isOnNavy={isOnNavy} hasDay={isResult} style={inset} />
        </View>
    );
};

export default MessageBubble;

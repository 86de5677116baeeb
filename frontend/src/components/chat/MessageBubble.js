import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
    BUBBLE_PADDING,
    PICTURE_PADDING,
    styles,
} from '../../styles/components/chat/MessageBubbleStyles';
import { isolate } from '../../utils/bidi';
import { getSenderName } from '../../utils/roomLayout';
import AppText from '../ui/AppText';

import MessageContent from './MessageContent';
import MessageStamp from './MessageStamp';

const MessageBubble = ({ row, opensRun, isResult, highlight, bubbleWidth, handlers }) => {
    const { t } = useTranslation();
    const { isOwn, deletedAt } = row;
    const isOnNavy = isOwn && !deletedAt;
    const hasPicture = !deletedAt && (row.type === 'image' || row.type === 'video');
    const inset = hasPicture && styles.inset;

    return (
        <View
            style={[
                styles.bubble,
                isOnNavy && styles.own,
                deletedAt && styles.removed,
                hasPicture && styles.pictured,
                opensRun && (isOwn ? styles.ownOpener : styles.opener),
                { maxWidth: bubbleWidth },
            ]}
        >
            {opensRun && !isOwn && (
                <AppText variant="label" tone="primary" numberOfLines={1} style={inset}>
                    {isolate(getSenderName(t, row))}
                </AppText>
            )}
            <MessageContent
                row={row}
                isOnNavy={isOnNavy}
                highlight={highlight}
                width={bubbleWidth - 2 * (hasPicture ? PICTURE_PADDING : BUBBLE_PADDING) - 2}
                textStyle={inset}
                handlers={handlers}
            />
            <MessageStamp row={row} isOnNavy={isOnNavy} hasDay={isResult} style={inset} />
        </View>
    );
};

export default MessageBubble;

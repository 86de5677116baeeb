import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SERVER_URL } from '../../../services/device/serverAddress';
import { styles } from '../../../styles/components/chat/message/MessageBubbleStyles';
import { isJustEmoji } from '../../../utils/chat/roomLayout';
import { excerptMatch } from '../../../utils/text/excerpt';
import { splitOffCards } from '../../../utils/text/forumLinks';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';
import Mosaic from '../albums/Mosaic';
import LinkCard from '../links/LinkCard';
import MessageMedia from '../media/MessageMedia';
import PollBallot from '../polls/PollBallot';

import FoldedText from './FoldedText';
import MessageQuote from './MessageQuote';

const Removed = () => (
    <View style={styles.removedLine}>
        <Glyph name="cancel" size={16} />
        <AppText variant="small" tone="muted" style={styles.removedText}>
            {useTranslation().t('chat.removed')}
        </AppText>
    </View>
);

/** What a message says or holds, at most `width` wide: in a bubble, or on a saved message's card. */
const MessageContent = ({ row, isOnNavy, highlight, width, textStyle, trailer, handlers }) => {
    const { type, replyTo } = row;
    const { cards, words } = splitOffCards(row.text, SERVER_URL);
    // A search may have matched an address.
    const text = highlight ? row.text : words;
    const openActions = () => handlers.openActions(row);

    if (row.deletedAt) return <Removed />;
    return (
        <>
            {replyTo && (
                <Tappable
                    onPress={() => handlers.jumpTo(replyTo.seq)}
                    onLongPress={openActions}
                    style={textStyle}
                >
                    <MessageQuote quote={replyTo} isOnNavy={isOnNavy} />
                </Tappable>
            )}
            {type === 'poll' && (
                <PollBallot
                    row={row}
                    isOnNavy={isOnNavy}
                    highlight={highlight}
                    width={width}
                    onLongPress={openActions}
                />
            )}
            {row.parts && (
                <Mosaic parts={row.parts} width={width} onOpenActions={handlers.openActions} />
            )}
            {type !== 'poll' && type !== 'text' && !row.parts && (
                <MessageMedia
                    message={row}
                    isOwn={isOnNavy}
                    highlight={highlight}
                    maxWidth={width}
                    onLongPress={openActions}
                />
            )}
            {cards.map((link) => (
                <View key={link.id} style={textStyle}>
                    <LinkCard link={link} width={width} onLongPress={openActions} />
                </View>
            ))}
            {text ? (
                <FoldedText
                    text={highlight ? excerptMatch(text, highlight) : text}
                    highlight={highlight}
                    mentioned={row.mentioned}
                    tone={isOnNavy ? 'inverse' : 'normal'}
                    onLinkLongPress={openActions}
                    onToggle={() => handlers.keepInView?.(row)}
                    // On a phone, selecting would take the long press.
                    isSelectable={false}
                    trailer={trailer}
                    style={textStyle}
                    textStyle={type === 'text' && isJustEmoji(text) && styles.emoji}
                />
            ) : null}
        </>
    );
};

export default MessageContent;

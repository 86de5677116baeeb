import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { quoteMessage } from '../../../../../common/messageWords';
import { isPollClosed } from '../../../../../common/polls';
import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { useCopying } from '../../../hooks/useCopying';
import { selectIsEditor } from '../../../store/account/accountSlice';
import { styles } from '../../../styles/components/chat/message/MessageQuoteStyles';
import { getWordsToCopy } from '../../../utils/chat/copying';
import { canEdit, getEditLabel } from '../../../utils/chat/editing';
import ActionSheet from '../../ui/overlays/ActionSheet';
import MessageQuote from '../message/MessageQuote';

import ReactionPicker from './ReactionPicker';

/**
 * What may be done with a message. `onAsk(step)` leads on to a question; `onReply`, `onEdit` and
 * `onSelect` are optional.
 */
const MessageMenu = ({ row, onReply, onEdit, onSelect, onAsk, onClose }) => {
    const { t } = useTranslation();
    const copy = useCopying();
    const actions = useRoomActions();
    const isEditor = useSelector(selectIsEditor);
    const { id, poll, saved, isOwn, pinnedAt } = row;
    const isLive = Boolean(id) && !row.deletedAt;
    const words = getWordsToCopy(row);

    const react = (emoji) => {
        onClose();
        actions.react(id, emoji);
    };

    const choices = [
        isLive && onReply && { icon: 'reply', label: t('chat.reply'), onPress: () => onReply(row) },
        onEdit &&
            canEdit(row) && {
                icon: 'pencil-outline',
                label: t(getEditLabel(row)),
                onPress: () => onEdit(row),
            },
        (isLive || saved) && {
            icon: saved ? 'bookmark-off-outline' : 'bookmark-outline',
            label: t(saved ? 'chat.unsave' : 'chat.save'),
            onPress: () => actions.setSaved(id, !saved),
        },
        words && { icon: 'content-copy', label: t('chat.copy'), onPress: () => copy(words) },
        isLive &&
            onSelect && {
                icon: 'check-circle-outline',
                label: t('chat.selection.begin'),
                onPress: () => onSelect(row),
            },
        poll?.myOptionIds.length > 0 &&
            !isPollClosed(poll) && {
                icon: 'undo',
                label: t('chat.poll.takeBack'),
                onPress: () => actions.vote(id, []),
            },
        isLive &&
            poll &&
            !isPollClosed(poll) &&
            (isOwn || isEditor) && {
                icon: 'lock-outline',
                label: t('chat.poll.close'),
                onPress: () => onAsk('closePoll'),
            },
        isLive &&
            isEditor && {
                icon: pinnedAt ? 'pin-off-outline' : 'pin-outline',
                label: t(pinnedAt ? 'chat.pins.unpin' : 'chat.pins.pin'),
                onPress: () => actions.setPinned(id, !pinnedAt),
            },
        !isOwn && {
            icon: 'flag-outline',
            label: t('chat.report'),
            onPress: () => onAsk('report'),
        },
        !isOwn &&
            row.sender && {
                icon: 'account-cancel-outline',
                label: t('chat.block'),
                onPress: () => onAsk('block'),
            },
        isLive &&
            (isOwn || isEditor) && {
                icon: 'trash-can-outline',
                label: t('common.delete'),
                isDestructive: true,
                onPress: () => onAsk('delete'),
            },
        !id && {
            icon: 'trash-can-outline',
            label: t('common.discard'),
            isDestructive: true,
            onPress: () => actions.discard(row.clientId),
        },
    ];

    return (
        <ActionSheet title={t('chat.actions')} isTitleHidden actions={choices} onClose={onClose}>
            <MessageQuote quote={quoteMessage(row)} style={styles.inMenu} />
            {isLive && <ReactionPicker chosen={row.myReaction} onPick={react} />}
        </ActionSheet>
    );
};

export default MessageMenu;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNewsReactions } from '../../hooks/news/useNewsReactions';
import { useNotices } from '../../hooks/useNotices';
import { queueNewsReaction } from '../../store/room/outbox/outboxTask';
import ReactionPicker from '../chat/actions/ReactionPicker';

const NewsReactions = ({ item, style }) => {
    const { t } = useTranslation();
    const { attempt } = useNotices();
    const { reactions, myReaction } = useNewsReactions(item);
    return (
        <View role="group" aria-label={t('news.reactions')}>
            <ReactionPicker
                chosen={myReaction}
                reactions={reactions}
                onPick={(emoji) => attempt(queueNewsReaction(item.id, emoji))}
                style={style}
            />
        </View>
    );
};

export default NewsReactions;

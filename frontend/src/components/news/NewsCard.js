import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useNewsReactions } from '../../hooks/news/useNewsReactions';
import { useForumLink } from '../../hooks/useForumLink';
import { selectIsNewsUnread } from '../../store/news/unreadNews';
import { styles } from '../../styles/components/news/NewsCardStyles';
import Tappable from '../ui/buttons/Tappable';

import NewsCardFace from './NewsCardFace';
import PictureTag from './PictureTag';

const MOST_EMOJIS = 3;

const summariseReactions = (reactions) => {
    const leading = [...reactions]
        .sort((one, other) => other.count - one.count)
        .slice(0, MOST_EMOJIS);
    const total = reactions.reduce((sum, { count }) => sum + count, 0);
    return `${leading.map(({ emoji }) => emoji).join('')} ${total}`;
};

/** A card that opens its item. Its name is all that it shows, so a voice command can use any of it. */
const NewsCard = ({ item, isWide, query }) => {
    const { t } = useTranslation();
    const isUnread = useSelector((state) => selectIsNewsUnread(state, item.id));
    const { reactions } = useNewsReactions(item);
    const link = useForumLink({ kind: 'news', id: item.id });
    const summary = summariseReactions(reactions);
    const tags = (
        <>
            {isUnread && (
                <PictureTag text={t('news.new')} label={t('news.unread')} style={styles.unread} />
            )}
            {reactions.length > 0 && !query && (
                <PictureTag text={summary} label={summary} style={styles.reactions} />
            )}
        </>
    );

    return (
        <Tappable {...link} style={styles.card}>
            <NewsCardFace item={item} isWide={isWide} query={query} tags={tags} />
        </Tappable>
    );
};

export default memo(NewsCard);

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { pickVersion } from '../../../../common/newsVersions';
import { useNewsReactions } from '../../hooks/news/useNewsReactions';
import { useDates } from '../../hooks/useDates';
import { useForumLink } from '../../hooks/useForumLink';
import { useLanguage } from '../../hooks/useLanguage';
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

/** A card that opens its item. */
const NewsCard = ({ item, isWide, query }) => {
    const { t } = useTranslation();
    const dates = useDates();
    const isUnread = useSelector((state) => selectIsNewsUnread(state, item.id));
    const { reactions } = useNewsReactions(item);
    const link = useForumLink({ kind: 'news', id: item.id });
    const label = t(isUnread ? 'news.unreadCard' : 'news.card', {
        title: pickVersion(item, useLanguage()).title,
        when: dates.dayAndTime(item.publishedAt),
        pictures: t('news.pictureCount', { count: item.images.length }),
    });
    const tags = (
        <>
            {isUnread && <PictureTag text={t('news.new')} style={styles.unread} />}
            {reactions.length > 0 && !query && (
                <PictureTag text={summariseReactions(reactions)} style={styles.reactions} />
            )}
        </>
    );

    return (
        <Tappable {...link} aria-label={label} style={styles.card}>
            <NewsCardFace item={item} isWide={isWide} query={query} tags={tags} />
        </Tappable>
    );
};

export default memo(NewsCard);

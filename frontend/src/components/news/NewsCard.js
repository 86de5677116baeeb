import { useLinkProps } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { pickVersion } from '../../../../common/newsVersions';
import { getNewsPath, SCREENS } from '../../constants/screens';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../hooks/useLanguage';
import { styles } from '../../styles/components/news/NewsCardStyles';
import Tappable from '../ui/buttons/Tappable';

import NewsCardFace from './NewsCardFace';

/** A card that opens its item. */
const NewsCard = ({ item, isWide }) => {
    const { t } = useTranslation();
    const dates = useDates();
    const link = useLinkProps({
        screen: SCREENS.newsItem,
        params: { id: item.id },
        href: getNewsPath(item.id),
    });
    const label = t('news.card', {
        title: pickVersion(item, useLanguage()).title,
        when: dates.dayAndTime(item.publishedAt),
        pictures: t('news.pictureCount', { count: item.images.length }),
    });

    return (
        <Tappable {...link} aria-label={label} style={styles.card}>
            <NewsCardFace item={item} isWide={isWide} />
        </Tappable>
    );
};

export default memo(NewsCard);

import { useLinkProps } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clipText } from '../../../../common/text';
import { getNewsPath, SCREENS } from '../../constants/screens';
import { useDates } from '../../hooks/useDates';
import { styles } from '../../styles/components/news/NewsCardStyles';
import Picture from '../pictures/Picture';
import Tappable from '../ui/buttons/Tappable';
import Panel from '../ui/Panel';
import WrittenText from '../ui/WrittenText';

import NewsDate from './NewsDate';
import PictureTag from './PictureTag';

// Enough characters to fill the card's two lines at any width.
const EXCERPT_LENGTH = 260;

/** `isWide` puts the cover beside the text. */
const NewsCard = ({ item, isWide }) => {
    const { t } = useTranslation();
    const dates = useDates();
    const link = useLinkProps({
        screen: SCREENS.newsItem,
        params: { id: item.id },
        href: getNewsPath(item.id),
    });
    const count = item.images.length;
    const excerpt = clipText(item.body.replace(/\s+/g, ' '), EXCERPT_LENGTH);
    const label = t('news.card', {
        title: item.title,
        when: dates.dayAndTime(item.publishedAt),
        pictures: t('news.pictureCount', { count }),
    });

    return (
        <Tappable {...link} aria-label={label} style={styles.card}>
            <Panel style={isWide && styles.sideBySide}>
                <View style={isWide && styles.side}>
                    <Picture
                        media={item.images[0]}
                        style={isWide ? styles.sideCover : styles.cover}
                    />
                    {count > 1 && <PictureTag icon="image-multiple" text={count} />}
                </View>
                <View style={[styles.texts, isWide && styles.sideTexts]}>
                    <WrittenText text={item.title} variant="subtitle" numberOfLines={3} />
                    <WrittenText text={excerpt} tone="muted" numberOfLines={2} />
                    <NewsDate item={item} variant="caption" style={styles.date} />
                </View>
            </Panel>
        </Tappable>
    );
};

export default memo(NewsCard);

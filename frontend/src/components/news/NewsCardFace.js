import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pickVersion } from '../../../../common/newsVersions';
import { useLanguage } from '../../hooks/useLanguage';
import { LAYOUTS, styles } from '../../styles/components/news/NewsCardStyles';
import { excerptNews } from '../../utils/text/newsExcerpt';
import LinkedText from '../common/LinkedText';
import Panel from '../ui/Panel';

import CoverPicture from './CoverPicture';
import NewsDate from './NewsDate';
import PictureTag from './PictureTag';

/**
 * How an item's card looks, in the reader's `language` unless given. `isWide` puts the cover beside
 * the text, and `tags` lie on the cover. With a `query` it is a search's result.
 */
const NewsCardFace = ({ item, language, isWide, query, tags }) => {
    const { t } = useTranslation();
    const ownLanguage = useLanguage();
    const { title, body } = pickVersion(item, language ?? ownLanguage);
    const excerpt = useMemo(
        () => excerptNews(item, { title, body }, query),
        [item, title, body, query]
    );
    const layout = (query && LAYOUTS.found) || (isWide ? LAYOUTS.wide : LAYOUTS.tall);
    const marks = { highlight: query, hasLinks: false };
    const count = item.images.length;

    return (
        <Panel style={layout.card}>
            <View style={[styles.texts, layout.texts]}>
                <LinkedText
                    text={title}
                    variant={query ? 'strong' : 'subtitle'}
                    numberOfLines={3}
                    {...marks}
                />
                <LinkedText
                    text={excerpt}
                    variant={query ? 'small' : 'body'}
                    tone="muted"
                    numberOfLines={2}
                    {...marks}
                />
                <NewsDate item={item} title={title} variant="caption" style={styles.date} />
            </View>
            {count > 0 && (
                <View style={layout.frame}>
                    <CoverPicture
                        media={item.images[0]}
                        focus={item.coverFocus}
                        shape={layout.shape}
                        style={layout.cover}
                    />
                    {tags}
                    {count > 1 && !query && (
                        <PictureTag
                            icon="image-multiple"
                            text={count}
                            label={t('news.pictureCount', { count })}
                        />
                    )}
                </View>
            )}
        </Panel>
    );
};

export default NewsCardFace;

import { useMemo } from 'react';
import { View } from 'react-native';

import { toPlainText } from '../../../../common/markdown';
import { pickVersion } from '../../../../common/newsVersions';
import { clipText } from '../../../../common/text';
import { useLanguage } from '../../hooks/useLanguage';
import { SIDE_COVER_SHAPE, styles } from '../../styles/components/news/NewsCardStyles';
import Panel from '../ui/Panel';
import WrittenText from '../ui/WrittenText';

import CoverPicture from './CoverPicture';
import NewsDate from './NewsDate';
import PictureTag from './PictureTag';

// Enough characters to fill the card's two lines at any width.
const EXCERPT_LENGTH = 260;

/**
 * How an item's card looks, in the reader's `language` unless given. `isWide` puts the cover beside
 * the text, and `tags` lie on the cover.
 */
const NewsCardFace = ({ item, language, isWide, tags }) => {
    const ownLanguage = useLanguage();
    const { title, body } = pickVersion(item, language ?? ownLanguage);
    const excerpt = useMemo(
        () => clipText(toPlainText(body, item.format).replace(/\s+/g, ' '), EXCERPT_LENGTH),
        [body, item.format]
    );
    const count = item.images.length;

    return (
        <Panel style={isWide && styles.sideBySide}>
            {count > 0 && (
                <View style={isWide && styles.side}>
                    <CoverPicture
                        media={item.images[0]}
                        focus={item.coverFocus}
                        shape={isWide ? SIDE_COVER_SHAPE : undefined}
                        style={isWide ? styles.sideCover : styles.cover}
                    />
                    {count > 1 && <PictureTag icon="image-multiple" text={count} />}
                    {tags}
                </View>
            )}
            <View style={[styles.texts, isWide && styles.sideTexts]}>
                <WrittenText text={title} variant="subtitle" numberOfLines={3} />
                <WrittenText text={excerpt} tone="muted" numberOfLines={2} />
                <NewsDate item={item} title={title} variant="caption" style={styles.date} />
            </View>
        </Panel>
    );
};

export default NewsCardFace;

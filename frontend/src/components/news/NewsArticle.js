import { useState } from 'react';
import { View } from 'react-native';

import { pickVersion } from '../../../../common/newsVersions';
import { useLanguage } from '../../hooks/useLanguage';
import { getLanguageProps } from '../../services/device/interaction/textFlow';
import { styles } from '../../styles/components/news/article/NewsArticleStyles';
import Passages from '../common/Passages';
import WrittenText from '../ui/WrittenText';

import LinkedAlbum from './article/LinkedAlbum';
import MarkdownBody from './article/MarkdownBody';
import VersionSwitch from './article/VersionSwitch';
import NewsDate from './NewsDate';
import NewsGallery from './NewsGallery';

/** A whole item, for a scroller to hold. It opens in the reader's `language` unless given. */
const NewsArticle = ({ item, language }) => {
    const ownLanguage = useLanguage();
    const [chosen, setChosen] = useState(null);
    const { title, body, ...version } = pickVersion(item, chosen ?? language ?? ownLanguage);
    const spoken = getLanguageProps(version.language);

    return (
        <View style={styles.article}>
            <View style={styles.head}>
                <WrittenText role="heading" text={title} variant="heading" selectable {...spoken} />
                <NewsDate item={item} title={title} showsEdit />
            </View>
            {item.translation && <VersionSwitch language={version.language} onChoose={setChosen} />}
            {item.images.length > 0 && (
                <NewsGallery images={item.images} captions={item.captions} />
            )}
            <View style={styles.body}>
                {item.format === 'markdown' ? (
                    <MarkdownBody body={body} {...spoken} />
                ) : (
                    body.trim() !== '' && (
                        <Passages text={body} textStyle={styles.text} {...spoken} />
                    )
                )}
            </View>
            {item.gatheringId && <LinkedAlbum gatheringId={item.gatheringId} />}
        </View>
    );
};

export default NewsArticle;

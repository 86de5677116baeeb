import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { pickVersion } from '../../../../common/newsVersions';
import { useLanguage } from '../../hooks/useLanguage';
import { useList } from '../../hooks/useList';
import { getLanguageProps } from '../../services/device/interaction/textFlow';
import { coverageList, selectGathering } from '../../store/gatherings/gatheringLists';
import { styles } from '../../styles/components/news/article/NewsArticleStyles';
import Passages from '../common/Passages';
import PastGatheringCard from '../gatherings/PastGatheringCard';
import AppText from '../ui/AppText';
import WrittenText from '../ui/WrittenText';

import MarkdownBody from './article/MarkdownBody';
import VersionSwitch from './article/VersionSwitch';
import NewsDate from './NewsDate';
import NewsGallery from './NewsGallery';

const LinkedAlbum = ({ gatheringId: id }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    // Read with the article, so that the album also opens offline.
    useList(coverageList, id);
    const gathering = useSelector((state) => selectGathering(state, id));
    if (!gathering) return null;
    return (
        <View style={styles.album}>
            <AppText role="heading" aria-level={2} variant="label" tone="muted">
                {t('gatherings.coverage')}
            </AppText>
            <PastGatheringCard
                gathering={gathering}
                onPress={() => navigation.navigate('coverage', { id })}
            />
        </View>
    );
};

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

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../../constants/screens';
import { useList } from '../../../hooks/useList';
import { coverageList, selectGathering } from '../../../store/gatherings/gatheringLists';
import { styles } from '../../../styles/components/news/article/NewsArticleStyles';
import PastGatheringCard from '../../gatherings/PastGatheringCard';
import AppText from '../../ui/AppText';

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
                onPress={() => navigation.navigate(SCREENS.coverage, { id })}
            />
        </View>
    );
};

export default LinkedAlbum;

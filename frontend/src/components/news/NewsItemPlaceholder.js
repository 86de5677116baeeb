import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SCREENS, TABS } from '../../constants/screens';
import { findRoute } from '../../utils/routes';
import ListPlaceholder from '../lists/ListPlaceholder';
import PillButton from '../ui/buttons/PillButton';

/** What shows while `useNewsItem` has no item. */
const NewsItemPlaceholder = ({ isGone, failure, reload }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListPlaceholder
            list={{
                isLoading: !isGone && !failure,
                failure: isGone ? null : failure,
                retry: reload,
            }}
            icon="newspaper-remove"
            title={t('news.gone')}
            help={t('news.goneHelp')}
        >
            <PillButton
                look="outlined"
                label={t('news.seeAll')}
                onPress={() =>
                    navigation.navigate(...findRoute(navigation, TABS.news, SCREENS.newsList))
                }
            />
        </ListPlaceholder>
    );
};

export default NewsItemPlaceholder;

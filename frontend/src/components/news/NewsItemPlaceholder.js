import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { openInTab } from '../../utils/routes';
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
                onPress={() => openInTab(navigation, 'news', 'newsList')}
            />
        </ListPlaceholder>
    );
};

export default NewsItemPlaceholder;

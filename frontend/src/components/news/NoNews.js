import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SCREENS, TABS } from '../../constants/screens';
import { selectIsEditor } from '../../store/account/accountSlice';
import { selectForum } from '../../store/forumSlice';
import { selectNewsFailure, selectNewsUpdatedAt } from '../../store/news/newsSlice';
import { refreshNews } from '../../store/news/newsThunks';
import ListPlaceholder from '../lists/ListPlaceholder';
import PillButton from '../ui/buttons/PillButton';

/** The list before it has loaded, or with nothing in it. */
const NoNews = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const isEditor = useSelector(selectIsEditor);
    const needsEditor = useSelector(selectForum).needsEditor && !isEditor;
    const hasLoaded = useSelector(selectNewsUpdatedAt) !== null;
    const failure = useSelector(selectNewsFailure);
    const reader = needsEditor ? 'firstMember' : 'member';

    return (
        <ListPlaceholder
            isLoading={!hasLoaded && !failure}
            failure={hasLoaded ? null : failure}
            // The store holds the new failure, which then shows here.
            onRetry={() => dispatch(refreshNews()).catch(() => {})}
            icon="newspaper-variant-outline"
            title={t('news.empty')}
            help={t(`news.emptyHelp.${isEditor ? 'editor' : reader}`)}
        >
            {needsEditor && (
                <PillButton
                    look="outlined"
                    label={t('news.enterSetUpCode')}
                    onPress={() =>
                        navigation.navigate(TABS.more, {
                            screen: SCREENS.claimEditor,
                            initial: false,
                        })
                    }
                />
            )}
        </ListPlaceholder>
    );
};

export default NoNews;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsEditor } from '../../store/account/accountSlice';
import { selectForum } from '../../store/forumSlice';
import { openInTab } from '../../utils/routes';
import ListPlaceholder from '../lists/ListPlaceholder';
import PillButton from '../ui/buttons/PillButton';

/** The list before it has loaded, or with nothing in it. */
const NoNews = ({ list }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isEditor = useSelector(selectIsEditor);
    const needsEditor = useSelector(selectForum).needsEditor && !isEditor;
    const reader = needsEditor ? 'firstMember' : 'member';

    return (
        <ListPlaceholder
            list={list}
            icon="newspaper-variant-outline"
            title={t('news.empty')}
            help={t(`news.emptyHelp.${isEditor ? 'editor' : reader}`)}
        >
            {needsEditor && (
                <PillButton
                    look="outlined"
                    label={t('news.enterSetUpCode')}
                    onPress={() => openInTab(navigation, 'more', 'claimEditor')}
                />
            )}
        </ListPlaceholder>
    );
};

export default NoNews;

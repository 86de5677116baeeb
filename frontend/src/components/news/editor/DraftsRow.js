import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useList } from '../../../hooks/useList';
import { selectNewDrafts } from '../../../store/news/draftList';
import { scheduledNews } from '../../../store/news/newsList';
import MenuRow from '../../ui/buttons/MenuRow';
import Panel from '../../ui/Panel';

/** Leads an editor to their drafts and the scheduled items, if there are any. */
const DraftsRow = ({ style }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const counts = {
        draftCount: useSelector((state) => selectNewDrafts(state).length),
        scheduledCount: useList(scheduledNews).items.length,
    };
    const hint = Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([key, count]) => t(`newsEditor.drafts.${key}`, { count }))
        .join(' · ');
    if (!hint) return null;
    return (
        <Panel style={style}>
            <MenuRow
                icon="file-document-edit-outline"
                label={t('newsEditor.drafts.title')}
                hint={hint}
                onPress={() => navigation.navigate('newsDrafts')}
                hasChevron
            />
        </Panel>
    );
};

export default DraftsRow;

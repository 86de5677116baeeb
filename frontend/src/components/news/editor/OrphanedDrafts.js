import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { selectDraft } from '../../../store/draftsSlice';
import { getDraftName, selectOrphanIds } from '../../../store/news/newsDraftsSlice';
import { isolate } from '../../../utils/text/bidi';
import CalloutButton from '../../ui/buttons/CalloutButton';
import Callout from '../../ui/Callout';

const Offer = ({ id, style }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const title = useSelector((state) => selectDraft(state, getDraftName(id))?.title);
    return (
        <Callout
            look="warning"
            style={style}
            text={
                title ? t('news.orphan.named', { title: isolate(title) }) : t('news.orphan.unnamed')
            }
        >
            <CalloutButton
                label={t('news.orphan.open')}
                onPress={() => navigation.navigate('newsEditor', { id })}
            />
        </Callout>
    );
};

/** Leads to what an editor had written for items that were then deleted. */
const OrphanedDrafts = ({ style }) =>
    useSelector(selectOrphanIds, shallowEqual).map((id) => (
        <Offer key={id} id={id} style={style} />
    ));

export default OrphanedDrafts;

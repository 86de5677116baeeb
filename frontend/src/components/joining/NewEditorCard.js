import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useForumName } from '../../hooks/joining/useForumName';
import { selectAccountId, selectIsEditor } from '../../store/account/accountSlice';
import { offerSettled, selectIsOfferSettled } from '../../store/joining/joiningSlice';
import { isolate } from '../../utils/text/bidi';
import MenuRow from '../ui/buttons/MenuRow';
import PillButton from '../ui/buttons/PillButton';
import Panel from '../ui/Panel';
import SectionTitle from '../ui/SectionTitle';

import JoiningChoice from './JoiningChoice';

/** Shows an editor who may join and what the forum is called, until they close it. */
const NewEditorCard = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const name = useForumName();
    const offer = `setUp:${useSelector(selectAccountId)}`;
    const isDue = useSelector(
        (state) => selectIsEditor(state) && !selectIsOfferSettled(state, offer)
    );
    if (!isDue) return null;
    return (
        <>
            <SectionTitle text={t('joining.whoJoins')} />
            <Panel>
                <JoiningChoice />
                <MenuRow
                    label={t('joining.nameIt')}
                    hint={t('joining.presentName', { name: isolate(name) })}
                    onPress={() => navigation.navigate('forumSettings')}
                    hasChevron
                />
                <PillButton
                    look="plain"
                    label={t('joining.setUpDone')}
                    onPress={() => dispatch(offerSettled(offer))}
                />
            </Panel>
        </>
    );
};

export default NewEditorCard;

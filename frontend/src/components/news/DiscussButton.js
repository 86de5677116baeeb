import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { getNewsPath, SCREENS, TABS } from '../../constants/screens';
import { useNotices } from '../../hooks/useNotices';
import { SERVER_URL } from '../../services/device/serverAddress';
import { addDraftLink, selectEdit } from '../../store/room/roomDraft';
import PillButton from '../ui/buttons/PillButton';

/** Opens the chat with the item's link in the composer. */
const DiscussButton = ({ item }) => {
    const { t } = useTranslation();
    const store = useStore();
    const navigation = useNavigation();
    const { notify } = useNotices();

    const discuss = () => {
        store.dispatch(addDraftLink(SERVER_URL + getNewsPath(item.id)));
        if (selectEdit(store.getState())) notify(t('links.waitsForEdit'));
        navigation.navigate(TABS.chat, {
            screen: SCREENS.generalRoom,
            params: { compose: true },
            pop: true,
        });
    };

    return (
        <PillButton
            look="outlined"
            icon="forum-outline"
            label={t('links.discuss')}
            onPress={discuss}
        />
    );
};

export default DiscussButton;

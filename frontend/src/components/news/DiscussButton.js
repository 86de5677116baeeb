import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useNotices } from '../../hooks/useNotices';
import { SERVER_URL } from '../../services/device/serverAddress';
import { addDraftLink, selectEdit } from '../../store/room/roomDraft';
import { openInTab } from '../../utils/routes';
import { getForumPath } from '../../utils/text/forumLinks';
import PillButton from '../ui/buttons/PillButton';

/** Opens the chat with the item's link in the composer. */
const DiscussButton = ({ item }) => {
    const { t } = useTranslation();
    const store = useStore();
    const navigation = useNavigation();
    const { notify } = useNotices();

    const discuss = () => {
        store.dispatch(addDraftLink(SERVER_URL + getForumPath({ kind: 'news', id: item.id })));
        if (selectEdit(store.getState())) notify(t('links.waitsForEdit'));
        openInTab(navigation, 'chat', 'generalRoom', { compose: true });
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

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { colors } from '../../constants/theme';
import { useNotices } from '../../hooks/useNotices';
import { SERVER_URL } from '../../services/device/serverAddress';
import { LINK_SHARING, shareLink } from '../../services/device/sharing/linkSharing';
import { selectIsEditor } from '../../store/account/accountSlice';
import { openInTab } from '../../utils/routes';
import { getForumPath } from '../../utils/text/forumLinks';
import GlyphButton from '../ui/buttons/GlyphButton';

import NewsDeletionDialog from './NewsDeletionDialog';

/** The buttons in an item's heading. */
const NewsItemActions = ({ item: { id, title } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { notify, notifyFailure } = useNotices();
    const isEditor = useSelector(selectIsEditor);
    const [isDeleting, setDeleting] = useState(false);

    const share = () =>
        shareLink({ title, url: SERVER_URL + getForumPath({ kind: 'news', id }) }).then(
            (noticeKey) => noticeKey && notify(t(noticeKey)),
            notifyFailure
        );
    const actions = [
        { icon: LINK_SHARING.icon, label: t(LINK_SHARING.labelKey), onPress: share },
        isEditor && {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: () => openInTab(navigation, 'news', 'newsEditor', { id }),
        },
        isEditor && {
            icon: 'trash-can-outline',
            label: t('news.delete'),
            onPress: () => setDeleting(true),
        },
    ];

    return (
        <>
            {actions.filter(Boolean).map((action) => (
                <GlyphButton key={action.icon} color={colors.onPrimary} {...action} />
            ))}
            {isDeleting && <NewsDeletionDialog id={id} onClose={() => setDeleting(false)} />}
        </>
    );
};

export default NewsItemActions;

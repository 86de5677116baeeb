import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectForum } from '../../store/forumSlice';

/** The name that editors gave the forum, or else the app's own. */
export const useForumName = () => {
    const { t } = useTranslation();
    return useSelector((state) => selectForum(state).name) ?? t('common.appName');
};

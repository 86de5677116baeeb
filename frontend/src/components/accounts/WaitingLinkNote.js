import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { getWaitingPath, watchWaitingPath } from '../../services/waitingLink';
import { readForumLink } from '../../utils/text/forumLinks';
import Callout from '../ui/Callout';

/** Tells a visitor who followed a link to a news item or a gathering how to get there. */
const WaitingLinkNote = () => {
    const { t } = useTranslation();
    const path = useSyncExternalStore(watchWaitingPath, getWaitingPath);
    // A phone's link has no slash at its start.
    const link = path && readForumLink(path.replace(/^\/?/, '/'), '');
    return link ? <Callout icon="lock-outline" text={t(`auth.signInToSee.${link.kind}`)} /> : null;
};

export default WaitingLinkNote;

import { useLinkBuilder } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLatest } from '../hooks/useLatest';
import {
    dismissNotifications,
    watchNotificationTaps,
} from '../services/device/notifications/notifications';
import { isMemberPresent, watchPresence } from '../services/device/notifications/presence';
import { getNotificationPath, PREFIXES } from '../utils/notificationIds';

export const useNotificationTaps = (navigation) => {
    const { buildAction } = useLinkBuilder();
    const open = useLatest((id) => navigation.dispatch(buildAction(getNotificationPath(id))));
    useEffect(() => watchNotificationTaps(open), [open]);
};

const dismissPlanChanges = () =>
    isMemberPresent() &&
    Promise.allSettled(
        [PREFIXES.moved, PREFIXES.cancelled].map((one) => dismissNotifications(one))
    );

/** A move or a cancellation counts as read once the member has the gatherings before them. */
export const useSeenPlanChanges = (isShowingGatherings) =>
    useEffect(() => {
        if (!isShowingGatherings) return;
        dismissPlanChanges();
        return watchPresence(dismissPlanChanges);
    }, [isShowingGatherings]);

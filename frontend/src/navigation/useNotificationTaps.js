import { useLinkBuilder } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLatest } from '../hooks/useLatest';
import { watchNotificationTaps } from '../services/device/notifications/notifications';
import { getNotificationPath } from '../utils/notificationIds';

export const useNotificationTaps = (navigation) => {
    const { buildAction } = useLinkBuilder();
    const open = useLatest((id) => navigation.dispatch(buildAction(getNotificationPath(id))));
    useEffect(() => watchNotificationTaps(open), [open]);
};

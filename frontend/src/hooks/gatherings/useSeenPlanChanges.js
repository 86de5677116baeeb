import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { dismissNotifications } from '../../services/device/notifications/notifications';
import { isMemberPresent, watchPresence } from '../../services/device/notifications/presence';
import { PREFIXES } from '../../utils/notificationIds';

const dismissPlanChanges = (id) =>
    Promise.allSettled(
        [PREFIXES.moved, PREFIXES.cancelled].map((prefix) => dismissNotifications(prefix + id))
    );

/** Clears the notification of a move or a cancellation once it is seen: for one gathering, or all. */
export const useSeenPlanChanges = (id = '') =>
    useFocusEffect(
        useCallback(() => {
            const dismiss = () => isMemberPresent() && dismissPlanChanges(id);
            dismiss();
            return watchPresence(dismiss);
        }, [id])
    );

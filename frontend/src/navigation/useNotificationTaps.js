import { useEffect } from 'react';

import { SCREENS, TABS } from '../constants/screens';
import { watchNotificationTaps } from '../services/device/notifications/notifications';
import { CANCELLATION_PREFIX } from '../store/gatherings/pushTask';

/** A tap on a cancellation opens the gatherings, and one on a reminder opens the reminders. */
export const useNotificationTaps = (navigation) =>
    useEffect(
        () =>
            watchNotificationTaps((id) => {
                const [tab, screen] = id.startsWith(CANCELLATION_PREFIX)
                    ? [TABS.gathering, SCREENS.gatherings]
                    : [TABS.reminders, SCREENS.reminderList];
                navigation.navigate(
                    SCREENS.homeTabs,
                    { screen: tab, params: { screen, pop: true } },
                    { pop: true }
                );
            }),
        [navigation]
    );

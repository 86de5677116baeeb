import i18n from '../../locales/i18n';
import { putDeviceToken } from '../../services/api/deviceTokenService';
import { onServerEvent } from '../../services/forumSocket';
import { createLocalPushService } from '../../services/pushService';
import { describeCancellation, describeFullTime } from '../../utils/gatheringTexts';
import { selectAccountId } from '../accountSlice';
import { notifyNow } from '../reminders/notificationThunks';
import { stopAll } from '../watching';

export const listenForPush = (store) => {
    const push = createLocalPushService(selectAccountId(store.getState()));
    let isRegistered = false;

    // A failure is made good on the next connection.
    const register = async () => {
        isRegistered ||= await push
            .register()
            .then(putDeviceToken)
            .then(
                () => true,
                () => false
            );
    };

    const announce = ({ gathering }) =>
        store.dispatch(
            notifyNow({
                id: `cancelled:${gathering.id}`,
                title: describeCancellation(i18n, gathering.title),
                body: describeFullTime(i18n, gathering.startsAt),
            })
        );

    return stopAll([onServerEvent('connect', register), push.onMessage(announce)]);
};

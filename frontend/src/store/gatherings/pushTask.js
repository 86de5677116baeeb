import i18n from '../../locales/i18n';
import { putDeviceToken } from '../../services/api/deviceTokenService';
import { createLocalPushService } from '../../services/pushService';
import { describeCancellation, describeFullTime } from '../../utils/gatheringTexts';
import { selectAccountId } from '../account/accountSlice';
import { notifyNow } from '../reminders/notificationThunks';
import { startServerJob } from '../serverJob';
import { stopAll } from '../watching';

export const CANCELLATION_PREFIX = 'cancelled:';

export const listenForPush = (store) => {
    const push = createLocalPushService(selectAccountId(store.getState()));

    const register = async () => putDeviceToken(await push.register());
    const isRegistered = async ({ deviceToken }) => deviceToken === (await push.register());

    const announce = ({ gathering }) =>
        store.dispatch(
            notifyNow({
                id: CANCELLATION_PREFIX + gathering.id,
                title: describeCancellation(i18n, gathering.title),
                body: describeFullTime(i18n, gathering.startsAt),
            })
        );

    return stopAll([
        startServerJob(store, register, [], isRegistered).stop,
        push.onMessage(announce),
    ]);
};

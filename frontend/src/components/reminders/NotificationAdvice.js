import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useNotices } from '../../hooks/useNotices';
import { NOTIFIES_WHILE_CLOSED } from '../../services/device/notifications/notifications';
import {
    openAlarmSettings,
    openNotificationSettings,
} from '../../services/device/notifications/notificationSettings';
import { notificationsToggled, selectNotificationsEnabled } from '../../store/preferencesSlice';
import { askForNotifications, dismissAlarmTip } from '../../store/reminders/notificationThunks';
import {
    selectIsAlarmTipDue,
    selectNotificationPermission,
} from '../../store/reminders/remindersSlice';
import { styles } from '../../styles/components/ui/CalloutStyles';
import AppText from '../ui/AppText';
import CalloutButton from '../ui/buttons/CalloutButton';
import Callout from '../ui/Callout';

/**
 * What stands between the member and their notifications, and how to clear it. `topic` is the area
 * of the locales that words it: 'reminders', or 'notifications' for all kinds.
 */
const NotificationAdvice = ({ topic = 'reminders' }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { attempt, notifyFailure } = useNotices();
    const isEnabled = useSelector(selectNotificationsEnabled);
    const permission = useSelector(selectNotificationPermission);
    const isAlarmTipDue = useSelector(selectIsAlarmTipDue);

    const turnOn = () => {
        dispatch(notificationsToggled(true));
        dispatch(askForNotifications());
    };
    const closeTip = () => attempt(dismissAlarmTip());

    if (!permission) return null;
    if (!isEnabled || permission !== 'granted') {
        const isBlocked = permission === 'denied';
        const canTurnOn = !isBlocked && permission !== 'unsupported';
        const reason = isBlocked && !openNotificationSettings ? 'blockedInBrowser' : permission;
        return (
            <Callout
                look="warning"
                icon="bell-off-outline"
                text={<AppText variant="label">{t('reminders.notificationsOff')}</AppText>}
            >
                <AppText variant="small">
                    {t([`${topic}.offBecause.${reason}`, `${topic}.offBecause.switchedOff`])}
                </AppText>
                {canTurnOn && <CalloutButton label={t('reminders.turnOn')} onPress={turnOn} />}
                {isBlocked && openNotificationSettings && (
                    <CalloutButton
                        label={t('common.openSettings')}
                        onPress={() => openNotificationSettings().catch(notifyFailure)}
                    />
                )}
            </Callout>
        );
    }
    if (isAlarmTipDue) {
        return (
            <Callout icon="alarm" text={t('reminders.alarmTip')}>
                <View style={styles.actions}>
                    <CalloutButton
                        label={t('reminders.alarmSettings')}
                        onPress={() => openAlarmSettings().then(closeTip, notifyFailure)}
                    />
                    <CalloutButton look="plain" label={t('common.close')} onPress={closeTip} />
                </View>
            </Callout>
        );
    }
    if (!NOTIFIES_WHILE_CLOSED) return <Callout text={t(`${topic}.onlyWhileOpen`)} />;
    return topic === 'reminders' ? null : <Callout text={t('notifications.whileClosed')} />;
};

export default NotificationAdvice;

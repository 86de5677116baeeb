import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { useIsKeyboardUp } from '../../hooks/useIsKeyboardUp';
import { notificationOfferClosed, selectMayOfferNotifications } from '../../store/preferencesSlice';
import { askForNotifications } from '../../store/reminders/notificationThunks';
import { selectNotificationPermission } from '../../store/reminders/remindersSlice';
import { selectUnreadToMe } from '../../store/room/mentions';
import { styles } from '../../styles/components/notifications/NotificationOfferStyles';
import CalloutButton from '../ui/buttons/CalloutButton';
import Callout from '../ui/Callout';

/** Offers notifications to a member who comes to the chat and finds that they have missed a mention. */
const NotificationOffer = ({ isReading }) => {
    const { t } = useTranslation();
    const store = useStore();
    const dispatch = useDispatch();
    const mayOffer = useSelector(selectMayOfferNotifications);
    const isUnasked = useSelector(selectNotificationPermission) === 'unasked';
    // Above a keyboard it would leave no room for the message that is being answered.
    const isKeyboardUp = useIsKeyboardUp();
    const [hasMissedOne, setMissedOne] = useState(false);

    useEffect(() => {
        if (isReading && selectUnreadToMe(store.getState()).length > 0) setMissedOne(true);
    }, [isReading, store]);

    if (!hasMissedOne || !mayOffer || !isUnasked || isKeyboardUp) return null;
    return (
        <Callout icon="bell-outline" text={t('notifications.offer')} style={styles.offer}>
            <View style={styles.actions}>
                <CalloutButton
                    label={t('reminders.turnOn')}
                    onPress={() => dispatch(askForNotifications())}
                />
                <CalloutButton
                    look="plain"
                    label={t('notifications.decline')}
                    onPress={() => dispatch(notificationOfferClosed())}
                />
            </View>
        </Callout>
    );
};

export default NotificationOffer;

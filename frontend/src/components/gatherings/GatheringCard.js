import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNotices } from '../../hooks/useNotices';
import { useNow } from '../../hooks/useNow';
import { addGatheringToCalendar } from '../../services/calendar/addToCalendar';
import { openInMaps } from '../../services/device/sharing/mapsApp';
import { styles } from '../../styles/components/gatherings/GatheringCardStyles';
import { openInTab } from '../../utils/routes';
import RemindMeSheet from '../reminders/RemindMeSheet';
import PillButton from '../ui/buttons/PillButton';

import GatheringPanel from './GatheringPanel';
import PinMap from './PinMap';

const GatheringCard = ({ gathering }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { notify, notifyFailure } = useNotices();
    const [isChoosingLead, setChoosingLead] = useState(false);
    const isToCome = useNow() < Date.parse(gathering.startsAt);

    const openReminders = () => openInTab(navigation, 'reminders', 'reminderList');

    return (
        <GatheringPanel gathering={gathering}>
            <PinMap pin={gathering} label={t('gatherings.map')} />
            <View style={styles.buttons}>
                <PillButton
                    look="outlined"
                    icon="map-outline"
                    label={t('gatherings.openInMaps')}
                    onPress={() =>
                        openInMaps(gathering).catch(() => notify(t('gatherings.noMapsApp')))
                    }
                    style={styles.button}
                />
                {isToCome && (
                    <PillButton
                        icon="bell-outline"
                        label={t('gatherings.remindMe')}
                        onPress={() => setChoosingLead(true)}
                        style={styles.button}
                    />
                )}
            </View>
            {isToCome && (
                <PillButton
                    look="plain"
                    icon="calendar-plus"
                    label={t('gatherings.addToCalendar')}
                    onPress={() => addGatheringToCalendar(gathering).catch(notifyFailure)}
                />
            )}
            {isChoosingLead && isToCome && (
                <RemindMeSheet
                    gathering={gathering}
                    onSet={openReminders}
                    onClose={() => setChoosingLead(false)}
                />
            )}
        </GatheringPanel>
    );
};

export default GatheringCard;

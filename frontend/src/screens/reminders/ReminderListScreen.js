import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import TabHeading from '../../components/common/TabHeading';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import NotificationAdvice from '../../components/reminders/NotificationAdvice';
import ReminderCard from '../../components/reminders/ReminderCard';
import AddButton from '../../components/ui/buttons/AddButton';
import CardGap from '../../components/ui/CardGap';
import SectionTitle from '../../components/ui/SectionTitle';
import { useDates } from '../../hooks/useDates';
import { useNow } from '../../hooks/useNow';
import { selectConnectionStatus } from '../../store/connectionSlice';
import {
    selectIsListPartial,
    selectReminderFailure,
    selectReminderRecords,
    selectReminders,
} from '../../store/reminders/remindersSlice';
import { retryNow } from '../../store/serverJob';
import { styles } from '../../styles/screens/reminders/ReminderListScreenStyles';
import { groupReminders } from '../../utils/reminderSections';

const ReminderListScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const dates = useDates();
    const now = useNow();
    const reminders = useSelector(selectReminders);
    const hasSynced = Boolean(useSelector(selectReminderRecords)?.synced);
    const isPartial = useSelector(selectIsListPartial);
    const isUnreachable = useSelector(selectConnectionStatus) === 'unreachable';
    const failure =
        useSelector(selectReminderFailure) ?? (isUnreachable ? { code: 'unreachable' } : null);
    const sections = useMemo(() => groupReminders(reminders, now), [reminders, now]);

    return (
        <>
            <TabHeading title={t('common.tabs.reminders')} />
            <ConnectionStrip note={t('reminders.syncsLater')} />
            <SectionList
                sections={sections}
                keyExtractor={({ reminder }) => reminder.id}
                renderItem={({ item, section }) => <ReminderCard {...item} isPast={!section.day} />}
                renderSectionHeader={({ section: { day } }) => (
                    <View style={styles.day}>
                        <SectionTitle text={day ? dates.day(day) : t('reminders.past')} />
                    </View>
                )}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={styles.list}
                ItemSeparatorComponent={CardGap}
                ListHeaderComponent={sections[0]?.day ? <NotificationAdvice /> : null}
                ListFooterComponent={
                    (sections.length === 0 || isPartial) && (
                        <ListPlaceholder
                            list={{
                                isLoading: !hasSynced && !failure,
                                failure: hasSynced ? null : failure,
                                retry: () => dispatch(retryNow()),
                            }}
                            icon="bell-outline"
                            title={t('reminders.none')}
                            help={t('reminders.noneHelp')}
                        />
                    )
                }
            />
            <AddButton
                label={t('reminders.add')}
                onPress={() => navigation.navigate('reminderForm')}
            />
        </>
    );
};

export default ReminderListScreen;

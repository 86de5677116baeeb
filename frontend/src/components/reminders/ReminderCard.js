import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useDates } from '../../hooks/useDates';
import { useNotices } from '../../hooks/useNotices';
import { addReminderToCalendar } from '../../services/calendar/addToCalendar';
import { deleteReminder, restoreReminder } from '../../store/reminders/reminderThunks';
import { styles } from '../../styles/components/reminders/ReminderCardStyles';
import { describeStart, getGatheringStart } from '../../utils/gatheringTexts';
import { isolate } from '../../utils/text/bidi';
import CancelledTag from '../gatherings/CancelledTag';
import FactLine from '../gatherings/FactLine';
import SwipeToRemove from '../lists/SwipeToRemove';
import AppText from '../ui/AppText';
import GlyphButton from '../ui/buttons/GlyphButton';
import WrittenText from '../ui/WrittenText';

const ReminderCard = ({ reminder, time, isPast }) => {
    const { t, i18n } = useTranslation();
    const dispatch = useDispatch();
    const dates = useDates();
    const { notifyFailure, notifyWithUndo } = useNotices();
    const { id, title, note, repeat, gatheringCancelled } = reminder;
    const startsAt = getGatheringStart(reminder);

    const remove = async () => {
        await dispatch(deleteReminder(id));
        notifyWithUndo(t('common.undoable.reminder'), {
            onUndo: () => dispatch(restoreReminder(reminder)),
        });
    };

    return (
        <SwipeToRemove
            label={t('reminders.delete', { title: isolate(title) })}
            onRemove={() => remove().catch(notifyFailure)}
        >
            <View style={styles.card}>
                <AppText variant="strong" tone={isPast ? 'muted' : 'primary'} style={styles.time}>
                    {dates.time(time)}
                </AppText>
                <View style={styles.details}>
                    <WrittenText variant="strong" tone={isPast ? 'muted' : 'normal'} text={title} />
                    {note ? <WrittenText variant="small" tone="muted" text={note} /> : null}
                    {isPast && <FactLine icon="calendar-outline" text={dates.day(time)} />}
                    {repeat === 'weekly' && (
                        <FactLine icon="repeat" text={t('reminders.repeats.weekly')} />
                    )}
                    {gatheringCancelled ? (
                        <CancelledTag />
                    ) : (
                        startsAt && (
                            <FactLine
                                icon="account-group-outline"
                                text={describeStart(i18n, startsAt)}
                            />
                        )
                    )}
                </View>
                {!isPast && !gatheringCancelled && (
                    <GlyphButton
                        icon="calendar-plus"
                        label={t('reminders.addToCalendar', { title: isolate(title) })}
                        onPress={() => addReminderToCalendar(reminder).catch(notifyFailure)}
                        style={styles.calendar}
                    />
                )}
            </View>
        </SwipeToRemove>
    );
};

export default ReminderCard;

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { REMINDER_FIELDS } from '../../../../common/fields';
import { getLeadTime, toReminderTitle } from '../../../../common/gatherings';
import { chain, instant, laterThanNow } from '../../../../common/rules';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useDates } from '../../hooks/useDates';
import { addGatheringReminder } from '../../store/reminders/reminderThunks';
import { styles } from '../../styles/components/reminders/RemindMeSheetStyles';
import { describeFailure, describeProblem } from '../../utils/failures';
import DateTimeField from '../forms/DateTimeField';
import SubmitButton from '../forms/SubmitButton';
import MenuRow from '../ui/buttons/MenuRow';
import Callout from '../ui/Callout';
import BottomSheet from '../ui/overlays/BottomSheet';

const LEAD_MINUTES = { quarterHour: 15, hour: 60, day: 24 * 60 };
const SUGGESTED_LEAD_MINUTES = 30;
const FIELDS = { fireAt: chain(instant, laterThanNow) };

const toReminder = ({ id, title, startsAt }, fireAt) => ({
    title: toReminderTitle({ title }),
    fireAt,
    gatheringId: id,
    // With a lead time it moves with the gathering. Over a year ahead, it keeps its own time.
    leadMinutes: REMINDER_FIELDS.leadMinutes(differenceInMinutes(startsAt, fireAt)).value ?? null,
});

const RemindMeSheet = ({ gathering, onSet, onClose }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const dates = useDates();
    const [isCustom, setCustom] = useState(false);
    const form = useCheckedForm({
        fields: FIELDS,
        findProblems: ({ fireAt }) =>
            Date.parse(fireAt) > Date.parse(gathering.startsAt)
                ? { fireAt: { code: 'after_start' } }
                : null,
        defaultValues: { fireAt: null },
        onSubmit: async ({ fireAt }) => {
            await dispatch(addGatheringReminder(toReminder(gathering, fireAt)));
            onClose();
            onSet();
        },
    });
    const problem = form.formState.errors.fireAt?.problem;
    const refusal = problem
        ? describeProblem(t, problem)
        : form.failure && describeFailure(t, form.failure);

    const renderLead = ([name, minutes]) => {
        const fireAt = getLeadTime(gathering.startsAt, minutes);
        const choose = () => {
            setCustom(false);
            form.setValue('fireAt', fireAt);
            form.submit();
        };
        return (
            <MenuRow
                key={name}
                icon="bell-outline"
                label={t(`reminders.leads.${name}`)}
                aria-describedby={`lead-${name}`}
                hint={
                    <Text id={`lead-${name}`} aria-hidden>
                        {dates.dayAndTime(fireAt)}
                    </Text>
                }
                onPress={choose}
            />
        );
    };

    const customise = () => {
        form.reset({ fireAt: getLeadTime(gathering.startsAt, SUGGESTED_LEAD_MINUTES) });
        setCustom(true);
    };

    return (
        <BottomSheet title={t('reminders.howLongBefore')} onClose={onClose}>
            {!isCustom && refusal ? (
                <Callout look="error" text={refusal} style={styles.refusal} />
            ) : null}
            {Object.entries(LEAD_MINUTES).map(renderLead)}
            {isCustom ? (
                <View style={styles.custom}>
                    <DateTimeField form={form} name="fireAt" label={t('reminders.leads.custom')} />
                    <SubmitButton form={form} label={t('reminders.set')} />
                </View>
            ) : (
                <MenuRow
                    icon="calendar-clock-outline"
                    label={t('reminders.leads.custom')}
                    onPress={customise}
                />
            )}
        </BottomSheet>
    );
};

export default RemindMeSheet;

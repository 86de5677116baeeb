import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { REMINDER_FIELDS } from '../../../../common/fields';
import { TEXT_LIMITS } from '../../../../common/limits';
import { chain, laterThanNow } from '../../../../common/rules';
import { REPEATS } from '../../../../common/vocabulary';
import DateTimeField from '../../components/forms/DateTimeField';
import FormField from '../../components/forms/FormField';
import FormPage from '../../components/forms/FormPage';
import ResumedDraftNote from '../../components/forms/ResumedDraftNote';
import ChoicePills from '../../components/ui/inputs/ChoicePills';
import LabelledField from '../../components/ui/inputs/LabelledField';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { addReminder } from '../../store/reminders/reminderThunks';
import { styles } from '../../styles/screens/reminders/ReminderFormScreenStyles';
import { getNextHour } from '../../utils/nextHour';

const { title, note, fireAt, repeat } = REMINDER_FIELDS;
const FIELDS = { title, note, fireAt: chain(fireAt, laterThanNow), repeat };

const ReminderFormScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const [nextHour] = useState(getNextHour);
    const form = useCheckedForm({
        fields: FIELDS,
        defaultValues: { title: '', note: '', fireAt: nextHour, repeat: 'none' },
        draftName: 'reminder',
        onSubmit: async (values) => {
            await dispatch(addReminder(values));
            navigation.goBack();
        },
    });
    const { field: repeatField } = useController({ control: form.control, name: 'repeat' });

    return (
        <FormPage form={form} label={t('common.save')} disabled={form.isDone}>
            <ResumedDraftNote form={form} />
            <FormField
                form={form}
                name="title"
                label={t('reminders.title')}
                max={TEXT_LIMITS.reminderTitle.max}
            />
            <DateTimeField form={form} name="fireAt" label={t('reminders.when')} />
            <LabelledField label={t('reminders.repeat')}>
                <ChoicePills
                    label={t('reminders.repeat')}
                    texts="reminders.repeats"
                    choices={REPEATS}
                    chosen={repeatField.value}
                    onChoose={repeatField.onChange}
                    style={styles.choices}
                />
            </LabelledField>
            <FormField
                form={form}
                name="note"
                label={t('reminders.note')}
                max={TEXT_LIMITS.reminderNote.max}
                multiline
            />
        </FormPage>
    );
};

export default ReminderFormScreen;

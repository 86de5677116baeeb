import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { REMINDER_FIELDS } from '../../../../common/fields';
import { TEXT_LIMITS } from '../../../../common/limits';
import { chain, laterThanNow } from '../../../../common/rules';
import { REPEATS } from '../../../../common/vocabulary';
import ScrollPage from '../../components/common/ScrollPage';
import DateTimeField from '../../components/forms/DateTimeField';
import FormField from '../../components/forms/FormField';
import ResumedDraftNote from '../../components/forms/ResumedDraftNote';
import SubmitButton from '../../components/forms/SubmitButton';
import ChoicePill from '../../components/ui/inputs/ChoicePill';
import LabelledField from '../../components/ui/inputs/LabelledField';
import Panel from '../../components/ui/Panel';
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
        <ScrollPage>
            <Panel isPadded>
                <ResumedDraftNote form={form} />
                <FormField
                    form={form}
                    name="title"
                    label={t('reminders.title')}
                    max={TEXT_LIMITS.reminderTitle.max}
                />
                <DateTimeField form={form} name="fireAt" label={t('reminders.when')} />
                <LabelledField label={t('reminders.repeat')}>
                    <View
                        role="radiogroup"
                        aria-label={t('reminders.repeat')}
                        style={styles.choices}
                    >
                        {REPEATS.map((choice) => (
                            <ChoicePill
                                key={choice}
                                label={t(`reminders.repeats.${choice}`)}
                                isChosen={choice === repeatField.value}
                                onPress={() => repeatField.onChange(choice)}
                            />
                        ))}
                    </View>
                </LabelledField>
                <FormField
                    form={form}
                    name="note"
                    label={t('reminders.note')}
                    max={TEXT_LIMITS.reminderNote.max}
                    multiline
                />
                <SubmitButton form={form} label={t('common.save')} disabled={form.isDone} />
            </Panel>
        </ScrollPage>
    );
};

export default ReminderFormScreen;

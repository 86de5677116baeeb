import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/forms/DateTimeFieldStyles';
import { describeProblem } from '../../utils/failures';
import GlyphButton from '../ui/buttons/GlyphButton';
import DateTimeInput from '../ui/inputs/DateTimeInput';
import LabelledField from '../ui/inputs/LabelledField';

/** A field of a `useCheckedForm` form that holds an ISO time, or null. */
const DateTimeField = ({ form, name, label, hint, isOptional, onChange }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control: form.control, name });
    const problem = fieldState.error?.problem;

    const change = (value) => {
        field.onChange(value);
        onChange?.(value, field.value);
    };

    return (
        <LabelledField label={label} hint={hint} error={problem && describeProblem(t, problem)}>
            <View style={styles.row}>
                <View style={styles.input}>
                    <DateTimeInput
                        ref={field.ref}
                        label={label}
                        value={field.value}
                        isInvalid={Boolean(problem)}
                        onChange={change}
                    />
                </View>
                {isOptional && field.value ? (
                    <GlyphButton
                        icon="close"
                        label={t('reminders.clearTime')}
                        onPress={() => change(null)}
                        style={styles.clear}
                    />
                ) : null}
            </View>
        </LabelledField>
    );
};

export default DateTimeField;

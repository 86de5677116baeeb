import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { POLL_OPTIONS, TEXT_LIMITS } from '../../../../../common/limits';
import { countCharacters } from '../../../../../common/text';
import { describeProblem } from '../../../utils/failures';
import GlyphButton from '../../ui/buttons/GlyphButton';
import PillButton from '../../ui/buttons/PillButton';
import LabelledField from '../../ui/inputs/LabelledField';
import OutlinedInput from '../../ui/inputs/OutlinedInput';

const { max } = TEXT_LIMITS.pollOption;
const TALLY_FROM = max - 20;

// Blank options are skipped when the poll is checked, so a problem's index counts filled ones.
const findProblemField = (labels, { index }) =>
    index === undefined
        ? labels.findIndex((label) => !label.trim())
        : labels.flatMap((label, at) => (label.trim() ? at : []))[index];

/** The `options` of the poll composer's form. */
const PollOptionFields = ({ form }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control: form.control, name: 'options' });
    const [hasAdded, setAdded] = useState(false);
    const labels = field.value;
    const problem = fieldState.error?.problem;
    const problemAt = problem && findProblemField(labels, problem);

    const add = () => {
        setAdded(true);
        field.onChange([...labels, '']);
    };

    const renderOption = (value, index) => {
        const number = index + 1;
        const label = t('chat.poll.option', { number });
        const length = countCharacters(value.trim());
        const error =
            index === problemAt &&
            describeProblem(t, problem.index === undefined ? { code: 'required' } : problem);
        return (
            <LabelledField
                key={index}
                label={label}
                error={error}
                tally={length >= TALLY_FROM && { count: length, max }}
            >
                <OutlinedInput
                    ref={error ? field.ref : undefined}
                    label={label}
                    value={value}
                    isInvalid={Boolean(error)}
                    wraps
                    autoFocus={hasAdded}
                    onChangeText={(text) =>
                        field.onChange(labels.map((old, at) => (at === index ? text : old)))
                    }
                >
                    {labels.length > POLL_OPTIONS.min && (
                        <GlyphButton
                            icon="close"
                            label={t('chat.poll.removeOption', { number })}
                            onPress={() => field.onChange(labels.filter((_, at) => at !== index))}
                        />
                    )}
                </OutlinedInput>
            </LabelledField>
        );
    };

    return (
        <>
            {labels.map(renderOption)}
            {labels.length < POLL_OPTIONS.max && (
                <PillButton
                    look="plain"
                    icon="plus"
                    label={t('chat.poll.addOption')}
                    onPress={add}
                />
            )}
        </>
    );
};

export default PollOptionFields;

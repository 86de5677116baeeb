import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCharacters } from '../../../../common/text';
import { describeProblem } from '../../utils/failures';
import GlyphButton from '../ui/buttons/GlyphButton';
import LabelledField from '../ui/inputs/LabelledField';
import OutlinedInput from '../ui/inputs/OutlinedInput';

const VERBATIM = { direction: 'ltr', autoCapitalize: 'none', autoCorrect: false };
const KINDS = {
    code: VERBATIM,
    email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
    phone: { ...VERBATIM, inputMode: 'tel', autoComplete: 'tel' },
    password: { ...VERBATIM, autoComplete: 'current-password' },
    newPassword: { ...VERBATIM, autoComplete: 'new-password' },
};

/**
 * A text field of a `useCheckedForm` form. `max` shows a counter but never cuts what is pasted.
 * Enter moves on to the field that it `leadsTo`, or with `submitsForm` submits.
 */
const FormField = ({
    form,
    name,
    label,
    hint,
    kind,
    max,
    leadsTo,
    submitsForm,
    children,
    ...rest
}) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control: form.control, name });
    const [isRevealed, setRevealed] = useState(false);
    const isPassword = kind === 'password' || kind === 'newPassword';
    const problem = fieldState.error?.problem;
    const value = field.value ?? '';
    const onward = leadsTo && {
        enterKeyHint: 'next',
        onSubmitEditing: () => form.setFocus(leadsTo),
    };

    return (
        <LabelledField
            label={label}
            hint={hint}
            error={problem && describeProblem(t, problem)}
            tally={max && { count: countCharacters(value.trim()), max }}
        >
            <OutlinedInput
                {...KINDS[kind]}
                ref={field.ref}
                label={label}
                value={value}
                isInvalid={Boolean(problem)}
                wraps={Boolean(max) && !rest.multiline}
                secureTextEntry={isPassword && !isRevealed}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                onSubmitEditing={submitsForm ? form.submit : undefined}
                {...onward}
                {...rest}
            >
                {isPassword && (
                    <GlyphButton
                        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                        label={t(isRevealed ? 'common.hideTyping' : 'common.showTyping')}
                        onPress={() => setRevealed(!isRevealed)}
                    />
                )}
                {children}
            </OutlinedInput>
        </LabelledField>
    );
};

export default FormField;

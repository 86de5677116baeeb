import { format } from 'date-fns/format';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { instant } from '../../../../../common/rules';
import { useDates } from '../../../hooks/useDates';
import { BROWSER_INPUT } from '../../../styles/components/ui/inputs/DateTimeInputStyles';
import { styles } from '../../../styles/components/ui/inputs/OutlinedInputStyles';

import LabelledField from './LabelledField';

// Not null, or an optional field would take a half-typed time for none.
const UNFINISHED = 'unfinished';

const readInput = ({ value, validity }) => {
    if (!validity.valid) return UNFINISHED;
    return value ? new Date(value).toISOString() : null;
};

const DateTimeInput = ({ ref, label, value = null, isInvalid, onChange }) => {
    const input = useRef(null);
    const dates = useDates();
    const [isFocused, setFocused] = useState(false);
    useImperativeHandle(ref, () => input.current, []);

    // Writing to the input while the member types would reset the part that they are in.
    useEffect(() => {
        if (readInput(input.current) === value) return;
        input.current.value = instant(value).problem ? '' : format(value, "yyyy-MM-dd'T'HH:mm");
    }, [value]);

    const report = () => {
        const typed = readInput(input.current);
        if (typed !== value) onChange(typed);
    };

    // The browser orders day and month by its own language, so the choice is also spelled out.
    return (
        <LabelledField hint={!isInvalid && !instant(value).problem && dates.dayAndTime(value)}>
            <View
                style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]}
            >
                <input
                    ref={input}
                    type="datetime-local"
                    min="1000-01-01T00:00"
                    max="2999-12-31T00:00"
                    aria-label={label}
                    aria-invalid={isInvalid}
                    onChange={report}
                    onFocus={() => setFocused(true)}
                    onBlur={() => {
                        setFocused(false);
                        report();
                    }}
                    style={BROWSER_INPUT}
                />
            </View>
        </LabelledField>
    );
};

export default DateTimeInput;

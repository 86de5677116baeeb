import { useRef } from 'react';

import DateTimeField from '../forms/DateTimeField';

const USUAL_LENGTH_MS = 2 * 3_600_000;

/** A gathering's start and end. As in a calendar, moving the start keeps the length. */
const ScheduleFields = ({ form, labels }) => {
    // A date that is being typed is no time at all for some keystrokes.
    const lastWholeStart = useRef(NaN);

    const moveEnd = (startsAt, previous) => {
        lastWholeStart.current = Date.parse(previous) || lastWholeStart.current;
        const start = Date.parse(startsAt);
        if (Number.isNaN(start)) return;
        const length = Date.parse(form.getValues('endsAt')) - lastWholeStart.current;
        const end = new Date(start + (length > 0 ? length : USUAL_LENGTH_MS));
        form.setValue('endsAt', end.toISOString(), { shouldValidate: form.formState.isSubmitted });
    };

    return (
        <>
            <DateTimeField form={form} name="startsAt" label={labels.startsAt} onChange={moveEnd} />
            <DateTimeField form={form} name="endsAt" label={labels.endsAt} />
        </>
    );
};

export default ScheduleFields;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { coordinates, formatCoordinates } from '../../../../common/coordinates';
import { GATHERING_FIELDS } from '../../../../common/fields';
import { findScheduleProblems } from '../../../../common/gatherings';
import { TEXT_LIMITS } from '../../../../common/limits';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useDates } from '../../hooks/useDates';
import { createRandomId } from '../../services/device/randomId';
import { announceGathering, editGathering } from '../../store/gatherings/gatheringThunks';
import ClashNote from '../common/ClashNote';
import DateTimeField from '../common/DateTimeField';
import FormField from '../common/FormField';
import ResumedDraftNote from '../common/ResumedDraftNote';
import SubmitButton from '../common/SubmitButton';
import Panel from '../ui/Panel';

import LocationField from './LocationField';

const USUAL_LENGTH_MS = 2 * 3_600_000;

const { lat, lng, ...TYPED_FIELDS } = GATHERING_FIELDS;
const FIELDS = { ...TYPED_FIELDS, location: coordinates };
const BLANK = { title: '', topic: '', startsAt: null, endsAt: null, placeName: '', location: '' };

const toFormValues = ({ title, topic, startsAt, endsAt, placeName, ...place }) => ({
    title,
    topic,
    startsAt,
    endsAt,
    placeName,
    location: formatCoordinates(place),
});

/** Changes `gathering`, or announces a new one without it. */
const GatheringForm = ({ gathering, onSaved }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const dates = useDates();
    const [newId] = useState(createRandomId);
    const labels = {
        title: t('gatherings.title'),
        topic: t('gatherings.topic'),
        startsAt: t('gatherings.start'),
        endsAt: t('gatherings.end'),
        placeName: t('gatherings.placeName'),
        location: t('gatherings.location'),
    };

    const form = useCheckedForm({
        fields: FIELDS,
        findProblems: findScheduleProblems,
        defaultValues: gathering ? toFormValues(gathering) : BLANK,
        draftName: `gathering:${gathering?.id ?? 'new'}`,
        onSubmit: async ({ location, ...typed }) => {
            const values = { ...typed, ...location };
            await dispatch(
                gathering ? editGathering(gathering, values) : announceGathering(newId, values)
            );
            onSaved();
        },
    });

    // As in a calendar, moving the start keeps the length.
    const moveEnd = (startsAt, previous) => {
        const start = Date.parse(startsAt);
        if (Number.isNaN(start)) return;
        const length = Date.parse(form.getValues('endsAt')) - Date.parse(previous);
        const end = new Date(start + (length > 0 ? length : USUAL_LENGTH_MS));
        form.setValue('endsAt', end.toISOString(), { shouldValidate: form.formState.isSubmitted });
    };

    return (
        <Panel isPadded>
            <ResumedDraftNote form={form} />
            <FormField
                form={form}
                name="title"
                label={labels.title}
                max={TEXT_LIMITS.gatheringTitle.max}
            />
            <FormField
                form={form}
                name="topic"
                label={labels.topic}
                max={TEXT_LIMITS.gatheringTopic.max}
                multiline
            />
            <DateTimeField form={form} name="startsAt" label={labels.startsAt} onChange={moveEnd} />
            <DateTimeField form={form} name="endsAt" label={labels.endsAt} />
            <FormField
                form={form}
                name="placeName"
                label={labels.placeName}
                max={TEXT_LIMITS.placeName.max}
            />
            <LocationField form={form} />
            <ClashNote
                form={form}
                labels={labels}
                formats={{ startsAt: dates.dayAndTime, endsAt: dates.dayAndTime }}
            />
            <SubmitButton
                form={form}
                label={t(gathering ? 'common.save' : 'gatherings.announce')}
                disabled={form.isDone}
            />
        </Panel>
    );
};

export default GatheringForm;

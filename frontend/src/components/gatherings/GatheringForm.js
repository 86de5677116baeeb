import { useRef, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../../common/limits';
import { useGatheringForm } from '../../hooks/gatherings/useGatheringForm';
import { useDates } from '../../hooks/useDates';
import { useLatest } from '../../hooks/useLatest';
import DateTimeField from '../forms/DateTimeField';
import EditConflictNote from '../forms/EditConflictNote';
import FormField from '../forms/FormField';
import ResumedDraftNote from '../forms/ResumedDraftNote';
import SubmitButton from '../forms/SubmitButton';
import CalloutButton from '../ui/buttons/CalloutButton';
import Callout from '../ui/Callout';
import ConfirmDialog from '../ui/overlays/ConfirmDialog';
import Panel from '../ui/Panel';

import LocationField from './LocationField';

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

/** Changes `gathering`, or announces a new one without it. */
const GatheringForm = ({ gathering, isDeleted, onClose }) => {
    const { t } = useTranslation();
    const dates = useDates();
    const { form, isSuggested, startOver, announced, pastStart, confirmPastStart, dropPastStart } =
        useGatheringForm(gathering);
    const labels = {
        title: t('gatherings.title'),
        topic: t('gatherings.topic'),
        startsAt: t('gatherings.start'),
        endsAt: t('gatherings.end'),
        placeName: t('gatherings.placeName'),
        location: t('gatherings.location'),
    };

    const close = useLatest(onClose);
    useEffect(() => {
        if (form.isDone) close();
    }, [form.isDone, close]);

    const isCancelled = (gathering ?? announced)?.status === 'cancelled';
    const discard = () => {
        startOver();
        if (gathering) onClose();
    };
    const renderNote = (note) => (
        <Callout look="warning" text={t(`gatherings.form.${note}`)}>
            <CalloutButton label={t('common.discard')} onPress={discard} />
        </Callout>
    );

    return (
        <Panel isPadded>
            {announced && !isCancelled && !form.isSubmitting && !form.isDone ? (
                renderNote('announced')
            ) : (
                <ResumedDraftNote form={form} />
            )}
            {isSuggested && !form.isResumed && !announced && (
                <Callout text={t('gatherings.form.suggested')} />
            )}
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
            <ScheduleFields form={form} labels={labels} />
            <FormField
                form={form}
                name="placeName"
                label={labels.placeName}
                max={TEXT_LIMITS.placeName.max}
            />
            <LocationField form={form} />
            <EditConflictNote
                form={form}
                labels={labels}
                formats={{ startsAt: dates.dayAndTime, endsAt: dates.dayAndTime }}
            />
            {isDeleted || isCancelled ? (
                renderNote(isDeleted ? 'deleted' : 'cancelled')
            ) : (
                <SubmitButton
                    form={form}
                    label={t(gathering ? 'common.save' : 'gatherings.announce')}
                    disabled={form.isDone}
                />
            )}
            {pastStart && (
                <ConfirmDialog
                    title={t('gatherings.pastStart.question')}
                    text={t('gatherings.pastStart.warning', { when: dates.dayAndTime(pastStart) })}
                    confirmLabel={t('gatherings.pastStart.confirm')}
                    cancelLabel={t('gatherings.pastStart.change')}
                    onConfirm={confirmPastStart}
                    onClose={dropPastStart}
                />
            )}
        </Panel>
    );
};

export default GatheringForm;

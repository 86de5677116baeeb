import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { getNow } from '../../../../common/clock';
import { coordinates, formatCoordinates } from '../../../../common/coordinates';
import { GATHERING_FIELDS } from '../../../../common/fields';
import { findScheduleProblems } from '../../../../common/gatherings';
import { findNextTime } from '../../../../common/reminders';
import { optional, uuid } from '../../../../common/rules';
import { createRandomId } from '../../services/device/randomId';
import { selectDraft } from '../../store/draftsSlice';
import { gatheringList, selectGathering } from '../../store/gatherings/gatheringLists';
import {
    announceGathering,
    editGathering,
    getGatheringDraftName,
} from '../../store/gatherings/gatheringThunks';
import { Failure } from '../../utils/failures';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useList } from '../useList';

const { lat, lng, ...TYPED_FIELDS } = GATHERING_FIELDS;

// Nobody types `newId`. As a field it is part of the draft, and so outlives a restart.
const FIELDS = { ...TYPED_FIELDS, location: coordinates, newId: optional(uuid) };
const BLANK = { title: '', topic: '', startsAt: null, endsAt: null, placeName: '', location: '' };

/** The same weekday and time on the device's clocks: the first that is later, and still to come. */
const toNextWeek = (last) => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const lastStart = Date.parse(last.startsAt);
    const weekly = { fireAt: last.startsAt, repeat: 'weekly', timeZone };
    const start = findNextTime(weekly, Math.max(lastStart, getNow()));
    return {
        ...last,
        startsAt: new Date(start).toISOString(),
        endsAt: new Date(start + Date.parse(last.endsAt) - lastStart).toISOString(),
    };
};

/**
 * What a new gathering starts from, if there was one before it. It is chosen once, until
 * `chooseAgain`, so that an open form does not change by itself.
 */
const useNextWeeksGathering = () => {
    const { items } = useList(gatheringList);
    // The draft's own gathering is there already if the answer to announcing it was lost.
    const ownId = useSelector((state) => selectDraft(state, getGatheringDraftName())?.newId);
    const [chosen, setChosen] = useState(null);
    const last = items.find(({ id }) => id !== ownId);
    const suggestion = chosen ?? (last && toNextWeek(last));
    if (suggestion && !chosen) setChosen(suggestion);
    return { suggestion, chooseAgain: () => setChosen(null) };
};

const toFormValues = ({ title, topic, startsAt, endsAt, placeName, ...place }) => ({
    title,
    topic,
    startsAt,
    endsAt,
    placeName,
    location: formatCoordinates(place),
});

/**
 * The form that changes `gathering`, or announces a new one without it. `announced` is the new one
 * if an earlier try arrived. A start that has passed waits in `pastStart` until it is confirmed.
 */
export const useGatheringForm = (gathering) => {
    const dispatch = useDispatch();
    const [pastStart, setPastStart] = useState(null);
    const confirmedStart = useRef(null);
    const { suggestion, chooseAgain } = useNextWeeksGathering();
    const original = gathering ?? suggestion;

    const isAgreed = (startsAt) =>
        Date.parse(startsAt) > getNow() ||
        [gathering?.startsAt, confirmedStart.current].includes(startsAt);

    const form = useCheckedForm({
        fields: FIELDS,
        findProblems: findScheduleProblems,
        defaultValues: original ? toFormValues(original) : BLANK,
        draftName: getGatheringDraftName(gathering?.id),
        onSubmit: async ({ location, newId, ...typed }, began) => {
            if (!isAgreed(typed.startsAt)) {
                setPastStart(typed.startsAt);
                throw new Failure({ code: 'cancelled' });
            }
            const values = { ...typed, ...location };
            if (gathering) {
                const place = coordinates(began.location).value;
                return dispatch(editGathering(gathering, values, { ...place, ...began }));
            }
            const id = newId ?? createRandomId();
            form.setValue('newId', id);
            return dispatch(announceGathering(id, values));
        },
    });

    const newId = useWatch({ control: form.control, name: 'newId' });

    return {
        form,
        isSuggested: !gathering && Boolean(suggestion),
        startOver: () => {
            form.startOver();
            chooseAgain();
        },
        announced: useSelector((state) => selectGathering(state, newId)),
        pastStart,
        dropPastStart: () => setPastStart(null),
        confirmPastStart: () => {
            confirmedStart.current = pastStart;
            form.submit();
        },
    };
};

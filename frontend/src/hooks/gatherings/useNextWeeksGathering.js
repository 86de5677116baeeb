import { useState } from 'react';
import { useSelector } from 'react-redux';

import { getNow } from '../../../../common/clock';
import { findNextTime } from '../../../../common/reminders';
import { selectDraft } from '../../store/draftsSlice';
import { gatheringList } from '../../store/gatherings/gatheringLists';
import { getGatheringDraftName } from '../../store/gatherings/gatheringThunks';
import { useList } from '../useList';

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
export const useNextWeeksGathering = () => {
    const { items } = useList(gatheringList);
    // The draft's own gathering is there already if the answer to announcing it was lost.
    const ownId = useSelector((state) => selectDraft(state, getGatheringDraftName())?.newId);
    const [chosen, setChosen] = useState(null);
    const last = items.find(({ id }) => id !== ownId);
    const suggestion = chosen ?? (last && toNextWeek(last));
    if (suggestion && !chosen) setChosen(suggestion);
    return { suggestion, chooseAgain: () => setChosen(null) };
};

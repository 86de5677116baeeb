import { waitFor } from '@testing-library/react-native';

import { RECEIVED_EVENTS } from '../../../common/events';
import { fetchGathering } from '../../src/services/api/gatheringService';
import { onServerEvent } from '../../src/services/forumSocket';
import { draftChanged, selectDraft } from '../../src/store/draftsSlice';
import { dropWithdrawnDrafts } from '../../src/store/gatherings/gatheringsFeature';
import { Failure } from '../../src/utils/failures';
import { createOpenStore } from '../support/renderScreen';

jest.mock('../../src/services/api/gatheringService');
jest.mock('../../src/services/forumSocket');

test('only the drafts of cancelled and deleted gatherings are dropped', async () => {
    const ids = ['new', 'upcoming', 'past', 'cancelled', 'deleted'];
    const store = createOpenStore();
    for (const id of ids) {
        store.dispatch(draftChanged({ name: `gathering:${id}`, value: { topic: 'Half' } }));
    }
    fetchGathering.mockImplementation(async (id) => {
        if (['new', 'deleted'].includes(id)) throw new Failure({ code: 'not_found' });
        return { id, status: id };
    });
    const listeners = {};
    onServerEvent.mockImplementation((event, listener) => {
        listeners[event] = listener;
        return () => {};
    });
    const stop = dropWithdrawnDrafts(store);

    listeners[RECEIVED_EVENTS.gatheringChanged]();

    const listKept = () => ids.filter((id) => selectDraft(store.getState(), `gathering:${id}`));
    await waitFor(() => expect(listKept()).toEqual(['new', 'upcoming', 'past']));
    stop();
});

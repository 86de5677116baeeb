// A PushService is what a push vendor would have to provide:
//   register()          gives this device's token
//   onMessage(handler)  calls `handler({ type, gathering })`, and gives a function that stops
import pLimit from 'p-limit';

import { RECEIVED_EVENTS } from '../../../common/events';

import { fetchSummary } from './api/summaryService';
import { createRandomId } from './device/randomId';
import { accountKey, deviceKey, readValue, writeValue } from './device/storage/keyValueStore';
import { withTabLock } from './device/storage/otherTabs';
import { onServerEvent } from './forumSocket';

const TOKEN_KEY = deviceKey('pushToken');

const register = () =>
    withTabLock(TOKEN_KEY, async () => {
        const token = (await readValue(TOKEN_KEY)) ?? `local-${createRandomId()}`;
        await writeValue(TOKEN_KEY, token);
        return token;
    });

const fetchCancellations = () =>
    fetchSummary().then(
        ({ cancellations }) => cancellations,
        () => null
    );

/** The PushService with no vendor. It hears from the socket, and asks for what it missed. */
export const createLocalPushService = (accountId) => ({
    register,
    onMessage: (handler) => {
        const heardKey = accountKey(accountId, 'heardCancellations');
        let isListening = true;
        const oneAtATime = pLimit(1);

        const deliverOnce = async (gatherings, isCatchingUp) => {
            const heardIds = await readValue(heardKey);
            const unheard = gatherings.filter(({ id }) => !heardIds?.includes(id));
            if (!isListening) return;
            await writeValue(heardKey, [...(heardIds ?? []), ...unheard.map(({ id }) => id)]);
            // Cancellations from before the member signed in on this device are not announced.
            if (isCatchingUp && !heardIds) return;
            unheard.forEach((gathering) => handler({ type: 'gatheringCancelled', gathering }));
        };

        // What fails here is caught up with on the next connection.
        const receive = (gatherings, isCatchingUp) =>
            oneAtATime(async () => {
                const found = await gatherings;
                if (found) await withTabLock(heardKey, () => deliverOnce(found, isCatchingUp));
            }).catch(() => {});

        const stops = [
            onServerEvent('connect', () => receive(fetchCancellations(), true)),
            onServerEvent(RECEIVED_EVENTS.gatheringCancelled, (one) => receive([one], false)),
        ];
        return () => {
            isListening = false;
            stops.forEach((stop) => stop());
        };
    },
});

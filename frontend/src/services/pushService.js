// A PushService is what a push vendor would have to provide:
//   register()          gives this device's token
//   onMessage(handler)  calls `handler(message)`, and gives a function that stops
// A message is one of:
//   { type: 'chat' | 'news', items, isNew }   the whole group, which is empty once it is read
//   { type: 'gatheringCancelled' | 'gatheringMoved' | 'moveWithdrawn', gathering }
import pLimit from 'p-limit';

import { RECEIVED_EVENTS } from '../../../common/events';
import { coalesce } from '../utils/coalesce';
import { decidePushMessages } from '../utils/pushRule';

import { fetchSummary } from './api/summaryService';
import { watchLeadingTab } from './device/notifications/leadingTab';
import { isMemberPresent, watchPresence } from './device/notifications/presence';
import { createRandomId } from './device/randomId';
import {
    accountKey,
    cacheKey,
    deviceKey,
    readValue,
    writeValue,
} from './device/storage/keyValueStore';
import { withTabLock } from './device/storage/otherTabs';
import { onServerEvent } from './forumSocket';

const TOKEN_KEY = deviceKey('pushToken');

const register = () =>
    withTabLock(TOKEN_KEY, async () => {
        const token = (await readValue(TOKEN_KEY)) ?? `local-${createRandomId()}`;
        await writeValue(TOKEN_KEY, token);
        return token;
    });

// Cancellations are remembered past a sign-in that the server ends, as the reminders are.
const openMemory = (accountId) => {
    const [key, cancellationsKey] = [
        cacheKey(accountId, 'heard'),
        accountKey(accountId, 'heardCancellations'),
    ];
    const keep = (name, value, old) =>
        JSON.stringify(value) !== JSON.stringify(old) && writeValue(name, value);
    return {
        read: async () => ({
            ...(await readValue(key)),
            cancellations: await readValue(cancellationsKey),
        }),
        write: ({ cancellations, ...rest }, { cancellations: oldCancellations, ...oldRest }) =>
            Promise.all([
                keep(key, rest, oldRest),
                keep(cancellationsKey, cancellations, oldCancellations),
            ]),
    };
};

const fetchPlans = () =>
    fetchSummary().then(
        ({ cancellations, moves }) => ({ cancellations, moves }),
        () => null
    );

const withChange = ({ cancellations, moves }, gathering) => {
    const isOther = ({ id }) => id !== gathering.id;
    const changed = { cancellations: cancellations.filter(isOther), moves: moves.filter(isOther) };
    changed[gathering.status === 'cancelled' ? 'cancellations' : 'moves'].push(gathering);
    return changed;
};

/**
 * The PushService with no vendor. It hears of gatherings from the socket, asks for what it missed,
 * and takes the chat and the news from `source`:
 *   whenCaughtUp()  resolves when the device has what a new connection brings
 *   complete()      fetches what the rule needs and no screen has asked for
 *   read()          gives its facts for `decidePushMessages`
 *   watch(onChange) tells when they may have changed, and gives a function that stops
 * `whenDelivered()` resolves when the handler has had all that is known by now.
 */
export const createLocalPushService = (accountId, source) => {
    const memory = openMemory(accountId);
    const inOrder = pLimit(1);
    let handler = null;
    let isLeading = false;
    let plans = null;
    let awaitedCount = 0;
    let latestChange = null;

    const deliver = async () => {
        if (!handler || !isLeading) return;
        if (!isMemberPresent()) await source.complete();
        const before = await memory.read();
        // Half caught up, the device might have a message but not yet the block of its sender.
        if (!handler || awaitedCount > 0) return;
        const facts = { ...source.read(), ...plans, isInFront: isMemberPresent() };
        const { messages, heard } = decidePushMessages(facts, before);
        await memory.write(heard, before);
        for (const message of messages) await handler?.(message);
    };
    // What fails here is made good by the next check.
    const check = coalesce(() => deliver().catch(() => {}));

    const receive = (getPlans) => {
        awaitedCount += 1;
        latestChange = inOrder(async () => {
            plans = await getPlans();
            awaitedCount -= 1;
        }).then(check);
    };

    const catchUp = () => {
        const fetched = fetchPlans();
        receive(() => source.whenCaughtUp().then(() => fetched));
    };
    const takeGathering = (gathering) =>
        receive(async () => {
            const known = plans ?? (await fetchPlans());
            return known && withChange(known, { ...gathering, isLive: true });
        });

    const onMessage = (listener) => {
        handler = listener;
        const stops = [
            onServerEvent('connect', catchUp),
            onServerEvent(RECEIVED_EVENTS.gatheringCancelled, takeGathering),
            onServerEvent(RECEIVED_EVENTS.gatheringMoved, takeGathering),
            source.watch(check),
            watchPresence(check),
            watchLeadingTab((leads) => {
                isLeading = leads;
                check();
            }),
        ];
        return () => {
            handler = null;
            stops.forEach((stop) => stop());
        };
    };

    return { register, onMessage, whenDelivered: () => Promise.resolve(latestChange).then(check) };
};

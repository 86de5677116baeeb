import { toMessageRecord } from '../../src/store/room/messageRecords';

import { MEMBER } from './renderScreen';

export const NEIGHBOUR = { id: 'neighbour', displayName: 'Example neighbour', avatarUrl: null };

export const examplePoll = (votes, overrides) => ({
    type: 'poll',
    poll: {
        question: 'Where shall we meet?',
        options: votes.map((count, index) => ({
            id: `o${index}`,
            label: `Place ${index}`,
            votes: count,
        })),
        voterCount: votes.reduce((sum, count) => sum + count),
        multiple: false,
        closesAt: null,
        ...overrides,
    },
});

/** The stored room that holds these messages, from the neighbour unless they say otherwise. */
export const exampleRoom = (contents, overrides) => ({
    epoch: 'example',
    rev: contents.length,
    tailStart: 1,
    messages: contents.map((content, index) =>
        toMessageRecord({
            id: `m${index + 1}`,
            clientId: `c${index + 1}`,
            seq: index + 1,
            rev: index + 1,
            senderId: NEIGHBOUR.id,
            type: 'text',
            text: null,
            reactions: [],
            createdAt: '2027-01-01T12:00:00.000Z',
            deletedAt: null,
            ...content,
        })
    ),
    quotes: [],
    pins: {},
    people: Object.fromEntries(
        [MEMBER, NEIGHBOUR].map((person) => [person.id, { person, rev: 0 }])
    ),
    savedAt: {},
    hasSavedList: true,
    lastReadSeq: contents.length,
    ...overrides,
});

import { randomUUID } from 'node:crypto';

import { describeGathering, inHours } from '../content/helpers.js';

const PAGE = { cursor: '', limit: '5' };
const PASSWORD = 'not the password';
const CREDENTIALS = { email: 'nobody@example.org', password: PASSWORD };
const TOKEN = { refreshToken: 'a.b.c', cookie: false };

export const NEWS = { title: 'Title', body: 'Body' };
const ARTICLE = {
    language: 'en',
    translation: NEWS,
    format: 'markdown',
    captions: ['Caption'],
    coverFocus: { x: 0.5, y: 0.5 },
    gatheringId: null,
    publishAt: '2020-01-01T00:00:00Z',
};

/**
 * A well-formed call of every route, which the fuzzer then spoils. `known` holds what the forum
 * really has, so that a call gets past the look-ups.
 */
export const CALLS = {
    'GET /health': () => ({}),
    'GET /forum': () => ({}),
    'PATCH /forum': () => ({
        body: { name: 'Name', rules: 'Be kind', contact: 'Desk', registrationOpen: true },
    }),

    'POST /invitations': () => ({ body: { id: randomUUID(), expiresAt: inHours(1), maxUses: 5 } }),
    'GET /invitations': () => ({ query: PAGE }),
    'DELETE /invitations/:id': () => ({ params: { id: randomUUID() } }),
    'POST /invitations/check': () => ({ body: { invitation: 'a' } }),

    'POST /auth/register': () => ({
        body: {
            displayName: 'Example member',
            email: `${randomUUID()}@example.org`,
            phone: '0501234567',
            invitation: 'a',
            password: PASSWORD,
            cookie: false,
        },
    }),
    'POST /auth/login': () => ({ body: { ...CREDENTIALS, cookie: false } }),
    'POST /auth/refresh': ({ memberId }) => ({ body: { ...TOKEN, memberId } }),
    'POST /auth/logout': () => ({ body: TOKEN }),
    'POST /auth/password-reset': () => ({ body: { email: CREDENTIALS.email } }),
    'POST /auth/password-reset/check': () => ({ body: { token: 'a' } }),
    'POST /auth/password-reset/confirm': () => ({ body: { token: 'a', password: PASSWORD } }),
    'POST /auth/email-change': () => ({ body: CREDENTIALS }),
    'POST /auth/email-change/confirm': () => ({ body: { token: 'a' } }),

    'GET /summary': () => ({}),
    'GET /account': () => ({}),
    'PATCH /account': ({ url }) => ({
        body: {
            displayName: 'Example editor',
            phone: null,
            bio: 'Bio',
            avatarUrl: url,
            language: 'ar',
        },
    }),
    'DELETE /account': () => ({ body: { password: PASSWORD } }),
    'PUT /account/password': () => ({ body: { password: PASSWORD, newPassword: PASSWORD } }),
    'PUT /account/email': () => ({ body: CREDENTIALS }),
    'POST /account/claim-editor': () => ({ body: { code: 'a' } }),
    'PUT /device-token': () => ({ body: { token: 'a', platform: 'ios' } }),
    'GET /members': ({ memberId }) => ({
        query: { ...PAGE, id: memberId, q: '+966501', role: 'member', suspended: 'true' },
    }),
    'DELETE /members/:id/messages': () => ({ params: { id: randomUUID() } }),
    'PATCH /members/:id': ({ memberId }) => ({
        params: { id: memberId },
        body: { role: 'member', suspended: false },
    }),

    'POST /uploads': () => ({}),
    'HEAD /uploads/:id': () => ({ params: { id: randomUUID() } }),
    'PATCH /uploads/:id': () => ({ params: { id: randomUUID() } }),
    'DELETE /uploads/:id': () => ({ params: { id: randomUUID() } }),
    'POST /media': () => ({
        query: { kind: 'file' },
        body: { uploadId: randomUUID(), fileName: 'a', waveform: [1] },
    }),
    'GET /media/:name': ({ url }) => ({ params: { name: url.split('/').pop() } }),

    'GET /news': () => ({ query: { ...PAGE, q: 'title', scheduled: 'false' } }),
    'GET /news/:id': ({ newsId }) => ({ params: { id: newsId } }),
    'GET /news/unread': () => ({}),
    'PUT /news/read': () => ({ body: { upTo: '2026-01-01T00:00:00.000Z' } }),
    'PUT /news/:id/read': ({ newsId }) => ({ params: { id: newsId } }),
    'PUT /news/:id/reaction': ({ newsId }) => ({ params: { id: newsId }, body: { emoji: '👍' } }),
    'POST /news': ({ url }) => ({
        body: { id: randomUUID(), ...NEWS, ...ARTICLE, imageUrls: [url] },
    }),
    'PATCH /news/:id': ({ newsId, url }) => ({
        params: { id: newsId },
        body: { ...NEWS, ...ARTICLE, imageUrls: [url], expected: NEWS },
    }),
    'DELETE /news/:id': () => ({ params: { id: randomUUID() } }),

    'GET /gatherings': () => ({ query: { ...PAGE, status: 'past' } }),
    'GET /gatherings/next': () => ({}),
    'GET /gatherings/:id': ({ gatheringId }) => ({ params: { id: gatheringId } }),
    'POST /gatherings': () => ({ body: { id: randomUUID(), ...describeGathering() } }),
    'PATCH /gatherings/:id': ({ gatheringId }) => ({
        params: { id: gatheringId },
        body: { ...describeGathering(), status: 'cancelled' },
    }),
    'DELETE /gatherings/:id': () => ({ params: { id: randomUUID() } }),
    'GET /gatherings/:id/photos': ({ gatheringId }) => ({
        params: { id: gatheringId },
        query: PAGE,
    }),
    'POST /gatherings/:id/photos': ({ gatheringId, url }) => ({
        params: { id: gatheringId },
        body: { url },
    }),
    'DELETE /gatherings/:id/photos/:photoId': ({ gatheringId }) => ({
        params: { id: gatheringId, photoId: randomUUID() },
    }),

    'GET /reminders': () => ({ query: { ...PAGE, known: 'a' } }),
    'PUT /reminders/:id': ({ gatheringId }) => ({
        params: { id: randomUUID() },
        body: {
            title: 'Title',
            note: 'Note',
            fireAt: inHours(1),
            repeat: 'none',
            timeZone: 'UTC',
            gatheringId,
            leadMinutes: 15,
        },
    }),
    'DELETE /reminders/:id': () => ({ params: { id: randomUUID() } }),

    'GET /messages': () => ({
        query: {
            ...PAGE,
            type: 'text',
            mine: 'true',
            q: 'a',
            before: '',
            after: '',
            pinned: 'false',
            toMe: 'true',
            withPins: 'true',
        },
    }),
    'GET /messages/changes': () => ({ query: { since: '0', limit: '5' } }),
    'PUT /messages/read': () => ({ body: { seq: 1 } }),
    'GET /saved-messages': ({ messageId }) => ({
        query: { ...PAGE, type: 'text', mine: 'true', ids: messageId },
    }),
    'GET /saved-messages/marks': () => ({ query: { known: 'a' } }),
    'GET /people': () => ({ query: { ...PAGE, q: 'a' } }),
    'GET /blocks': () => ({ query: { ...PAGE, known: 'a' } }),
    'PUT /blocks/:memberId': ({ memberId }) => ({ params: { memberId } }),
    'DELETE /blocks/:memberId': ({ memberId }) => ({ params: { memberId } }),
    'POST /reports': ({ messageId }) => ({ body: { messageId, reason: 'spam', note: 'Note' } }),
    'GET /reports': () => ({ query: PAGE }),
    'GET /reports/by-message': () => ({ query: PAGE }),
    'POST /reports/:id/resolution': () => ({
        params: { id: randomUUID() },
        body: { action: 'dismiss', upTo: '2030-01-01T18:00:00Z' },
    }),
};

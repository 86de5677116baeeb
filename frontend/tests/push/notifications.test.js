import { screen } from '@testing-library/react-native';

import i18n from '../../src/locales/i18n';
import SettingsScreen from '../../src/screens/more/SettingsScreen';
import { selectChatLevel } from '../../src/store/preferencesSlice';
import { describeChat, describeNews } from '../../src/store/push/pushTexts';
import { permissionRead } from '../../src/store/reminders/remindersSlice';
import { getNotificationPath } from '../../src/utils/notificationIds';
import { decidePushMessages } from '../../src/utils/pushRule';
import { resetSystem, system } from '../support/fakeNotifications';
import { createOpenStore, showScreen } from '../support/renderScreen';
import { press } from '../support/steps';

const toRow = (seq, details) => ({
    id: `message-${seq}`,
    seq,
    type: 'text',
    text: `Text ${seq}`,
    sender: { displayName: 'Example friend' },
    concern: null,
    editedAt: null,
    ...details,
});
const toMention = (seq, details) => toRow(seq, { concern: 'mention', ...details });

const toItem = (day, details) => ({
    id: `item-${day}`,
    title: `Item ${day}`,
    publishedAt: `2030-01-0${day}T00:00:00.000Z`,
    authorId: 'editor',
    isUnread: true,
    ...details,
});

const withRows = (unreadRows, epoch = 'first') => ({
    chat: { epoch, lastSeq: unreadRows.at(-1)?.seq ?? 0, unreadRows },
});

/** Gives a function that applies the rule to each new set of facts, as one device would. */
const startDevice = (firstFacts) => {
    let heard = {};
    const decide = (facts) => {
        const usual = { accountId: 'me', blocked: { rude: true }, chatLevel: 'mentions' };
        const decided = decidePushMessages({ ...usual, isInFront: false, ...facts }, heard);
        heard = JSON.parse(JSON.stringify(decided.heard));
        return decided.messages.map(({ type, items, isNew, gathering }) =>
            [type, isNew && 'new', ...(items ?? [gathering]).map(({ seq, id }) => seq ?? id)]
                .filter(Boolean)
                .join(' ')
        );
    };
    expect(decide(firstFacts)).toEqual([]);
    return decide;
};

describe('the rule', () => {
    test.each([
        ['all', ['chat new 2 3 4']],
        ['mentions', ['chat new 3 4']],
        ['none', []],
    ])('at "%s", leaves out the backlog and own, blocked and removed messages', (level, wanted) => {
        const decide = startDevice(withRows([toMention(1)]));
        const facts = withRows([
            toMention(1),
            toRow(2),
            toMention(3),
            toRow(4, { concern: 'reply' }),
            toRow(5, { isOwn: true }),
            toMention(6, { isBlocked: true }),
            toMention(7, { deletedAt: '2030-01-01T00:00:00.000Z' }),
        ]);
        expect(decide({ ...facts, chatLevel: level })).toEqual(wanted);
        expect(decide({ ...facts, chatLevel: 'all' })).toEqual([]);
    });

    test('a group grows, follows an edit and a block quietly, and goes once it is read', () => {
        const decide = startDevice(withRows([]));
        const [one, two, three] = [1, 2, 3].map((seq) => toMention(seq));
        expect(decide(withRows([one]))).toEqual(['chat new 1']);
        expect(decide(withRows([one, two, three]))).toEqual(['chat new 1 2 3']);
        expect(decide({ chat: null })).toEqual([]);
        expect(decide(withRows([{ ...one, editedAt: 'now' }, two, three]))).toEqual(['chat 1 2 3']);
        expect(decide(withRows([{ ...one, isBlocked: true }, two, three]))).toEqual(['chat 2 3']);
        expect(decide({ ...withRows([two, three]), isInFront: true })).toEqual([]);
        expect(decide({ ...withRows([three]), isInFront: true })).toEqual(['chat']);
        expect(decide(withRows([three]))).toEqual([]);
    });

    test('what came while in front is not announced later, nor is a restored room', () => {
        const decide = startDevice({ ...withRows([]), news: [] });
        const facts = { ...withRows([toMention(9)]), news: [toItem(1)] };
        expect(decide({ ...facts, isInFront: true })).toEqual([]);
        expect(decide(facts)).toEqual([]);
        expect(decide(withRows([toMention(2)], 'restored'))).toEqual([]);
        expect(decide(withRows([toMention(2), toMention(3)], 'restored'))).toEqual(['chat new 3']);
    });

    test('news is new once, also if the device learns later that it is unread', () => {
        const old = toItem(1);
        const decide = startDevice({ news: [old] });
        const others = [toItem(4, { authorId: 'me' }), toItem(3, { authorId: 'rude' })];
        expect(decide({ news: [...others, toItem(2, { isUnread: false }), old] })).toEqual([]);
        expect(decide({ news: [...others, toItem(2), old] })).toEqual(['news new item-2']);
        expect(decide({ news: [toItem(2, { title: 'Corrected' }), old] })).toEqual([]);
        expect(decide({ news: [toItem(2, { isUnread: false }), old] })).toEqual(['news']);
    });

    test('each move of another’s is told once, and a cancellation takes its place', () => {
        const toMove = (movedAt) => ({ moves: [{ id: 'debate', movedAt }] });
        const decide = startDevice({ ...toMove('2030-01-01'), cancellations: [{ id: 'old' }] });
        expect(decide(toMove('2030-01-02'))).toEqual(['gatheringMoved debate']);
        expect(decide(toMove('2030-01-02'))).toEqual([]);
        const cancelled = { moves: [], cancellations: [{ id: 'old' }, { id: 'debate' }] };
        expect(decide(cancelled)).toEqual(['moveWithdrawn debate', 'gatheringCancelled debate']);
        expect(decide(cancelled)).toEqual([]);

        const own = { id: 'picnic', movedAt: '2030-01-03', planChangedBy: 'me' };
        expect(decide({ moves: [own], cancellations: [{ ...own, id: 'film' }] })).toEqual([]);

        const duringSignIn = { cancellations: [{ id: 'old' }, { id: 'debate', isLive: true }] };
        expect(startDevice({})(duringSignIn)).toEqual(['gatheringCancelled debate']);
    });
});

test('a notification puts a mention first and opens it, and can keep names and words to itself', () => {
    createOpenStore();
    const read = ({ id, title, body }) =>
        [getNotificationPath(id), title, body?.split('\n')]
            .flat()
            .map((text) => text?.replace(/\p{Cf}/gu, ''));
    const voice = toRow(2, { concern: 'reply', type: 'voice', text: null });
    const rows = [toRow(1), voice, toRow(3), toRow(4), toRow(5, { text: 'Two\nlines' })];
    const voiceLabel = i18n.t('chat.kinds.voice');

    expect(read(describeChat([voice], true))).toEqual([
        '/app/chat?seq=2',
        'Example friend replied to you',
        voiceLabel,
    ]);
    expect(read(describeChat(rows, true))).toEqual([
        '/app/chat?seq=2',
        '5 new messages in the chat',
        ...[voiceLabel, 'Two lines', 'Text 4'].map((words) => `Example friend: ${words}`),
    ]);
    expect(describeChat([voice], false)).toEqual({ id: 'chat:2', title: 'A new message for you' });
    expect(read(describeNews([toItem(1)]))[0]).toBe('/app/news/item-1');
    expect(read(describeNews([toItem(2), toItem(1)]))).toEqual([
        '/app/news',
        '2 new items in News',
        'Item 2',
        'Item 1',
    ]);
});

test('Settings asks for permission only on a choice, and says what to do after a refusal', async () => {
    resetSystem();
    system.answer = 'denied';
    const store = createOpenStore();
    store.dispatch(permissionRead('unasked'));
    await showScreen(SettingsScreen, { store });
    expect(screen.getByRole('radio', { name: 'Mentions and replies' })).toBeChecked();

    await press('None', 'radio');
    expect(system.askCount).toBe(0);
    await press('All messages', 'radio');
    expect(selectChatLevel(store.getState())).toBe('all');
    expect(await screen.findByText(/in the phone’s settings/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: i18n.t('common.openSettings') })).toBeOnTheScreen();
    expect(system.askCount).toBe(1);
});

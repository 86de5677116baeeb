import fc from 'fast-check';
import { sql } from 'kysely';

import { foldText } from '../../../common/folding.js';
import { getDatabase } from '../../config/database.js';
import { indexNewMessages, indexOlderPolls } from '../../services/room/searchIndexer.js';
import { countFrom, draftPoll, seatMember, readHistory, uploadFile } from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let sender;
let reader;

const TEXTS = [
    'آسفي',
    'مَرَّاكُش',
    'Hall',
    'جمـــيل',
    '100% sure',
    'a_b',
    "it's C:\\x",
    '<b>hi</b>',
    '👍',
];

const updateIndex = () => indexNewMessages(new AbortController().signal);

beforeAll(async () => {
    sender = await seatMember(forum);
    reader = await seatMember(forum);
    for (const text of TEXTS) await sender.send(text);
    await updateIndex();
});

const search = async (q, filters) => (await readHistory(reader, { q, ...filters })).items;

test.each([
    ['اسفي', 'آسفي'],
    ['مراكش', 'مَرَّاكُش'],
    ['راك', 'مَرَّاكُش'],
    ['HALL', 'Hall'],
    [' ll ', 'Hall'],
    ['ش', 'مَرَّاكُش'],
    ['جميل', 'جمـــيل'],
    ['١٠٠', '100% sure'],
    ['%', '100% sure'],
    ['_', 'a_b'],
    ["'s c:\\", "it's C:\\x"],
    ['<b>', '<b>hi</b>'],
    ['👍', '👍'],
])('%s finds %s and nothing else', async (q, text) => {
    expect(await search(q)).toMatchObject([{ text }]);
});

test.each(['h%l', 'h_ll', 'zq', 'hall sure', '\u064e', 'a & b', '!a:*'])(
    '%s finds nothing',
    async (q) => expect(await search(q)).toEqual([])
);

test('looks in captions, file names and questions, with the filters, and not in what was removed', async () => {
    const attach = async (fileName, text) =>
        sender.send({ type: 'file', mediaUrl: (await uploadFile(sender, fileName)).url, text });
    const named = await attach('Picnic.pdf');
    const captioned = await attach('list.txt', 'For the picnic');
    const poll = await reader.send(draftPoll({ question: 'A picnic?' }));
    const findIds = async (filters) => (await search('picnic', filters)).map(({ id }) => id);

    // Once as the messages arrive, and once from the index.
    for (const prepare of [() => {}, updateIndex]) {
        await prepare();
        expect(await findIds()).toEqual([poll.id, captioned.id, named.id]);
        expect(await findIds({ type: 'file' })).toEqual([captioned.id, named.id]);
        expect(await findIds({ mine: true })).toEqual([poll.id]);
        expect(await findIds({ mine: true, type: 'file' })).toEqual([]);
    }

    await sender.act('message.delete', { messageId: captioned.id });
    expect(await findIds()).toEqual([poll.id, named.id]);
    const entries = getDatabase().selectFrom('searchEntries').selectAll();
    expect(await entries.where('seq', '=', captioned.seq).execute()).toEqual([]);
});

test('looks in a poll’s options, also where an earlier release stored only its question', async () => {
    const { id, seq } = await sender.send(draftPoll({ options: ['Museum', 'الحَديقة'] }));
    expect(await search('MUSEUM')).toMatchObject([{ id }]);
    await updateIndex();

    for (const table of ['messages', 'searchEntries']) {
        const update = getDatabase().updateTable(table).where('seq', '=', seq);
        await update.set({ searchText: 'where shall we meet?' }).execute();
    }
    expect(await search('الحديقه')).toEqual([]);
    await indexOlderPolls(new AbortController().signal);
    for (const q of ['الحديقه', 'shall we']) expect(await search(q)).toMatchObject([{ id }]);
    expect(await search('museum', { mine: true })).toEqual([]);
    expect((await readHistory(sender, { q: 'museum', mine: true })).items).toMatchObject([{ id }]);
});

test('finds one’s own messages however many came after them', async () => {
    const talker = await seatMember(forum);
    const oldest = await talker.send('A lantern');
    await sender.send('Another member’s lantern');
    const findOwn = async (query) =>
        (await readHistory(talker, { ...query, mine: true })).items.map(({ text }) => text);
    expect(await findOwn({ q: '\u064e' })).toEqual([]);

    for (const first of countFrom(0, 20)) {
        await Promise.all(countFrom(first * 50, 50).map((number) => talker.send(`No. ${number}`)));
    }
    await talker.send('The last lantern');
    await updateIndex();

    expect(await findOwn({ q: 'lantern' })).toEqual(['The last lantern', oldest.text]);
    expect(await findOwn({ q: 'lantern', after: 0 })).toEqual(['The last lantern', oldest.text]);
    expect(await findOwn({ q: 'no.', limit: 2 })).toEqual(['No. 999', 'No. 998']);
    expect(await findOwn({ q: 'no.', limit: 2, after: 0 })).toEqual(['No. 1', 'No. 0']);
});

test('pages through exactly what a plain comparison finds, across blocks of the index', async () => {
    const letters = fc.constantFrom(..."abأاَ '\\:#@%_😀");
    const texts = (maxLength) => fc.string({ unit: letters, minLength: 1, maxLength, size: 'max' });
    const [latestBefore] = (await readHistory(reader)).items;
    const messages = [];
    for (const text of fc.sample(texts(30), { seed: 7, numRuns: 40 })) {
        // A jump in the counter stands in for the thousands of messages that fill a block.
        await sql`UPDATE room_state SET seq = seq + 511`.execute(getDatabase());
        messages.push(await sender.send(`x${text}x`));
    }
    // From here on the index stays as it is, without the last ten messages.
    await updateIndex();
    await sql`
        CREATE OR REPLACE FUNCTION index_next_messages(budget int) RETURNS boolean
        LANGUAGE sql RETURN false
    `.execute(getDatabase());
    for (const { text } of messages.slice(0, 10)) messages.push(await sender.send(text));

    const isFound = async (q, direction, mine) => {
        const wanted = foldText(q).trim();
        fc.pre(wanted !== '');
        const pages = [];
        let page = { nextCursor: undefined };
        do {
            page = await readHistory(sender, {
                q,
                limit: 9,
                mine,
                ...direction,
                cursor: page.nextCursor,
            });
            pages.push(page.items.map(({ seq }) => seq).filter((seq) => seq > latestBefore.seq));
        } while (page.nextCursor);
        const expected = messages.filter(({ text }) => foldText(text).includes(wanted));
        const newestFirst = ('after' in direction ? pages.reverse() : pages).flat();
        expect(newestFirst).toEqual(expected.map(({ seq }) => seq).reverse());
    };
    const slices = fc
        .tuple(fc.constantFrom(...messages), fc.nat(3), fc.nat(25))
        .map(([{ text }, start, length]) => [...text].slice(start, start + length + 1).join(''));
    await fc.assert(
        fc.asyncProperty(
            fc.oneof(texts(3), slices),
            fc.constantFrom({}, { after: 0 }),
            fc.boolean(),
            isFound
        ),
        { seed: 7, numRuns: 60 }
    );
});

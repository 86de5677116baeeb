// These run SQL as a member, past every controller.
import { sql } from 'kysely';

import { asMember } from '../../config/database.js';
import { draftPoll, seatMember, readHistory } from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
const members = {};
let text;
let poll;

// The voter also reacts, saves, blocks and reports. The sender wrote what was reported.
beforeAll(async () => {
    const sender = await seatMember(forum);
    const voter = await seatMember(forum);
    const editor = await seatMember(forum, {}, forum.addEditor);
    Object.assign(members, { sender, voter, editor });

    text = await sender.send('Example words');
    poll = await sender.send(draftPoll());
    await voter.act('poll.vote', { messageId: poll.id, optionIds: [poll.poll.options[0].id] });
    await voter.act('message.react', { messageId: text.id, emoji: '👍' });
    await voter.act('message.save', { messageId: text.id });
    await voter.put(`/blocks/${sender.id}`).expect(204);
    await voter.post('/reports').send({ messageId: text.id, reason: 'spam' }).expect(201);
});

const run = (name, statement) =>
    asMember(members[name]?.id ?? '', (db) => sql.raw(statement).execute(db));
const read = async (...args) => (await run(...args)).rows;
const countChanged = async (...args) => Number((await run(...args)).numAffectedRows);

const PRIVATE_TABLES = [
    'poll_votes',
    'message_reactions',
    'saved_messages',
    'blocks',
    'read_marks',
];

test.each(PRIVATE_TABLES)('a row of %s is for its member alone, not for editors', async (table) => {
    const query = `SELECT * FROM ${table} WHERE member_id = '${members.voter.id}'`;
    expect(await read('voter', query)).toHaveLength(1);
    expect(await read('sender', query)).toEqual([]);
    expect(await read('editor', query)).toEqual([]);
});

test.each([
    "UPDATE poll_votes SET option_ids = '{}'",
    'UPDATE message_reactions SET emoji = NULL',
    'DELETE FROM saved_messages',
    'DELETE FROM blocks',
])("%s leaves other members' rows alone", async (statement) => {
    expect(await countChanged('editor', statement)).toBe(0);
});

test.each([
    "INSERT INTO messages (client_id, type, text, sender_id) VALUES (gen_random_uuid(), 'text', 'x', gen_random_uuid())",
    "INSERT INTO messages (client_id, type, text, seq) VALUES (gen_random_uuid(), 'text', 'x', 99)",
    "UPDATE messages SET text = 'Other words'",
    'UPDATE messages SET poll = NULL',
    'UPDATE messages SET pinned_at = now()',
    'UPDATE messages SET edited_at = NULL',
    "UPDATE messages SET mention_ids = '{}'",
    'UPDATE messages SET album_id = NULL',
    'INSERT INTO message_addressees SELECT sender_id, seq FROM messages',
    'SELECT address_message(messages) FROM messages',
    'SELECT find_chooser(1)',
    "UPDATE messages SET reactions = '[]'",
    'DELETE FROM messages',
    'UPDATE room_state SET rev = 0',
    'DELETE FROM room_log',
    "SELECT log_room_change('message.created', gen_random_uuid())",
    "SELECT apply_room_changes('[]')",
    'DELETE FROM poll_votes',
    "INSERT INTO poll_votes (message_id, member_id, option_ids) SELECT id, sender_id, '{}' FROM messages",
    'INSERT INTO saved_messages (message_id, member_id) SELECT id, sender_id FROM messages',
    'SELECT reporter_id FROM reports',
    'SELECT note FROM reports',
    "INSERT INTO reports (message_id, reporter_id, reason) SELECT id, sender_id, 'spam' FROM messages",
    'SELECT * FROM search_entries',
    'SELECT * FROM socket_io_attachments',
])('not even an editor may %s', async (statement) => {
    await expect(run('editor', statement)).rejects.toMatchObject({ code: '42501' });
});

test('nothing that the sender can read in the room names the voter', async () => {
    for (const source of ['messages', 'message_details', 'room_log', 'open_reports']) {
        const rows = await read('sender', `SELECT * FROM ${source}`);
        expect(JSON.stringify(rows)).not.toContain(members.voter.id);
    }
});

test('reports are for editors only', async () => {
    for (const name of ['sender', 'voter']) {
        expect(await read(name, 'SELECT id FROM reports')).toEqual([]);
        expect(await read(name, 'SELECT * FROM open_reports')).toEqual([]);
        expect(await countChanged(name, 'DELETE FROM reports')).toBe(0);
    }
    expect(await read('editor', 'SELECT * FROM open_reports')).toHaveLength(1);
});

test('only another editor deletes the report of an editor’s message', async () => {
    const { id } = await members.editor.send('From an editor');
    await members.voter.post('/reports').send({ messageId: id, reason: 'spam' }).expect(201);
    members.colleague = await forum.addEditor();

    const deletion = `DELETE FROM reports WHERE message_id = '${id}'`;
    expect(await countChanged('editor', deletion)).toBe(0);
    expect(await countChanged('colleague', deletion)).toBe(1);
});

test('with no member set, the room is empty', async () => {
    const search = "SELECT unnest(find_matching_seqs('words', NULL, NULL, 0, 9, false, 9))";
    expect(await read('voter', search)).toHaveLength(1);
    expect(await read('nobody', search)).toEqual([]);
    expect(await read('nobody', 'SELECT * FROM message_details')).toEqual([]);
});

test("the database itself keeps a poll's rules", async () => {
    const ids = poll.poll.options.map(({ id }) => id);
    await expect(run('voter', `UPDATE poll_votes SET option_ids = '{${ids}}'`)).rejects.toThrow(
        'single_choice'
    );
});

test.each([
    ['edits', 'not_own_words', ['voter', 'editor', 'nobody'], ['sender']],
    ['pins', 'not_an_editor', ['voter', 'sender', 'nobody'], ['editor']],
    ['closes', 'not_own_poll', ['voter', 'nobody'], ['sender', 'editor']],
])('the database itself decides who %s', async (change, refusal, refused, allowed) => {
    const statement = {
        edits: `SELECT apply_edit('${text.id}', '{"text": "Other words"}')`,
        pins: `SELECT apply_pin('${text.id}', true)`,
        closes: `SELECT apply_poll_closing('${poll.id}')`,
    }[change];
    for (const name of refused) await expect(run(name, statement)).rejects.toThrow(refusal);
    for (const name of allowed) await run(name, statement);
});

test('only its addressee reads that a message is for them', async () => {
    await members.sender.send({ text: 'For you', mentionIds: [members.voter.id] });
    expect(await read('voter', 'SELECT * FROM message_addressees')).toHaveLength(1);
    expect(await read('editor', 'SELECT * FROM message_addressees')).toEqual([]);
    expect(await read('nobody', 'SELECT * FROM room_writers')).toEqual([]);
});

test('only the sender or an editor removes a message, and it is erased and logged', async () => {
    const remove = `UPDATE messages SET deleted_at = now() WHERE id = '${text.id}'`;
    expect(await countChanged('voter', remove)).toBe(0);
    expect(await countChanged('sender', remove)).toBe(1);
    expect(await countChanged('sender', remove.replace('now()', 'NULL'))).toBe(0);

    expect((await readHistory(members.voter)).items.at(-1).text).toBeNull();
    // Nobody announced this change: the server finds it in the log.
    expect(await members.voter.hear('message.deleted')).toMatchObject({ id: text.id });
});

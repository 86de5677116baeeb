import { getDatabase } from '../../config/database.js';
import { updateMember } from '../../models/accounts/members.js';
import { createMailLink, RESET_PASSWORD } from '../../services/mailLinks.js';
import { describeNewMember, SETUP_CODE } from '../support/clients.js';
import { readHistory, seatMember } from '../support/devices.js';
import { expectRefusal, findLinkToken, logIn } from '../support/signInSteps.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let editor;

beforeAll(async () => {
    editor = await seatMember(forum, {}, forum.addEditor);
});

const leave = (member) => member.delete('/account').send({ password: member.password }).expect(204);
const register = (details) => forum.visitor.post('/auth/register').send(describeNewMember(details));

test('only an editor’s Person says so, whatever the name, and a new role goes through the log', async () => {
    const poser = await seatMember(forum, { displayName: editor.user.displayName });
    expect((await editor.send('Official')).sender.isEditor).toBe(true);
    expect((await poser.send('Also official')).sender.isEditor).toBe(false);

    const { rev } = await readHistory(poser);
    await editor.patch(`/members/${poser.id}`).send({ role: 'editor' }).expect(200);
    await poser.hear('person.updated', ({ id, person }) => id === poser.id && person.isEditor);
    const { body } = await editor.get(`/messages/changes?since=${rev}`).expect(200);
    expect(body.people).toMatchObject([{ id: poser.id, isEditor: true }]);

    await editor.patch(`/members/${poser.id}`).send({ role: 'member' }).expect(200);
    expect((await readHistory(editor)).items[0].sender.isEditor).toBe(false);
    const editors = await editor.get('/members?role=editor').expect(200);
    expect(editors.body.items.map(({ id }) => id)).toEqual([editor.id]);
});

test('a name loses its direction overrides, also one that was stored with them', async () => {
    await register({ displayName: 'A\u202E\u2067' }).expect(400);
    const member = await seatMember(forum, { displayName: '\u202Erotide\u202C' });
    expect(member.user.displayName).toBe('rotide');

    await updateMember(getDatabase(), member.id, { displayName: 'Old \u202Eeman\u2069' });
    expect((await member.send('Hello')).sender.displayName).toBe('Old eman');
    expect((await member.get('/account')).body.displayName).toBe('Old eman');
});

test('messages stay blocked after their senders leave, for the blocker alone', async () => {
    const [first, second, bystander] = await Promise.all([1, 2, 3].map(() => seatMember(forum)));
    const blocker = await seatMember(forum);
    const { version } = (await blocker.get('/blocks?known=none')).body;
    const seqs = [];
    for (const sender of [first, second, first]) seqs.push((await sender.send('Unkind')).seq);
    await bystander.send('Kind');
    for (const { id } of [first, second]) await blocker.put(`/blocks/${id}`).expect(204);
    for (const sender of [first, second, bystander]) await leave(sender);

    const { body } = await blocker.get(`/blocks?known=${version}`).expect(200);
    expect(body).toMatchObject({ items: [], formerSeqs: seqs });
    expect((await readHistory(blocker)).unreadCount).toBe(1);
    expect((await editor.get('/blocks')).body.formerSeqs).toEqual([]);
    await editor.hear('blocks.changed');
});

test('two who blocked each other can be deleted at once, as a restore does', async () => {
    const [one, other] = [await forum.addMember(), await forum.addMember()];
    await one.put(`/blocks/${other.id}`).expect(204);
    await other.put(`/blocks/${one.id}`).expect(204);
    const deletion = getDatabase().deleteFrom('members').where('id', 'in', [one.id, other.id]);
    expect(await deletion.returning('id').execute()).toHaveLength(2);
});

test('a refused refresh says whether the account was deleted', async () => {
    const member = await forum.addMember();
    await member.patch('/account').send({ displayName: 'Example renamed' }).expect(200);
    const findReason = async () => {
        const attempt = forum.visitor.post('/auth/refresh').send({ memberId: member.id });
        return (await expectRefusal(attempt, 401, 'unauthenticated')).reason;
    };
    expect(await findReason()).toBeUndefined();
    await leave(member);
    expect(await findReason()).toBe('account_deleted');
});

test('a reset link can be checked without spending it', async () => {
    const { id } = await forum.addMember();
    const token = findLinkToken(await createMailLink(RESET_PASSWORD, id));
    const post = (step) =>
        forum.visitor.post(`/auth/password-reset/${step}`).send({ token, password: 'a new one' });
    await post('check').expect(204);
    await post('confirm').expect(204);
    expect((await expectRefusal(post('check'), 400, 'invalid')).reason).toBe('link_expired');
});

test('a pause outlasts the only editor, and the set-up code registers the next', async () => {
    const findReason = async (details) =>
        (await expectRefusal(register(details), 403, 'forbidden')).reason;
    await editor.patch('/forum').send({ registrationOpen: false }).expect(200);
    expect(await findReason({ setupCode: SETUP_CODE })).toBe('wrong_setup_code');
    await leave(editor);
    const forumNow = await forum.visitor.get('/forum');
    expect(forumNow.body).toMatchObject({ registrationOpen: false, needsEditor: true });

    const heir = describeNewMember({ language: 'ar' });
    expect(await findReason(heir)).toBe('registration_closed');
    expect(await findReason({ ...heir, setupCode: 'A-GUESS' })).toBe('wrong_setup_code');
    await logIn(forum, heir).expect(401);

    const { body } = await register({ ...heir, setupCode: SETUP_CODE.toLowerCase() }).expect(201);
    expect(body.user).toMatchObject({ role: 'editor', language: 'ar' });
    expect(await findReason({ setupCode: SETUP_CODE })).toBe('wrong_setup_code');
});

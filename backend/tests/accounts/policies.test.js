import { sql } from 'kysely';

import { runAs } from '../support/runAs.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();

describe('SQL run as a member, past every controller', () => {
    let editor;
    let member;
    let other;

    beforeAll(async () => {
        editor = await forum.addEditor();
        [member, other] = [await forum.addMember(), await forum.addMember()];
    });

    const run = (caller, text) => runAs(caller, sql.raw(text));

    test("reads the member's own contact data only, and an editor's reads everyone's", async () => {
        expect((await run(member, 'SELECT email FROM members')).rows).toEqual([
            { email: member.email },
        ]);
        expect((await run(editor, 'SELECT email FROM members')).rows).toContainEqual({
            email: other.email,
        });
        expect((await run(member, `SELECT * FROM people WHERE id = '${other.id}'`)).rows).toEqual([
            { id: other.id, displayName: 'Example member', avatarUrl: null, isEditor: false },
        ]);
    });

    test.each([
        'SELECT password_hash FROM members',
        'SELECT * FROM sign_ins',
        'SELECT * FROM mail_links',
        'SELECT setup_code FROM forum',
        "UPDATE members SET role = 'editor'",
        'UPDATE members SET suspended = false',
        "UPDATE members SET email = 'unconfirmed@example.org'",
        'UPDATE people SET avatar_url = NULL',
        "INSERT INTO members (email) VALUES ('made@example.org')",
    ])('is refused, for editors too: %s', async (text) => {
        await expect(run(member, text)).rejects.toMatchObject({ code: '42501' });
        await expect(run(editor, text)).rejects.toMatchObject({ code: '42501' });
    });

    test("changes nobody else's row, no role and nothing of the forum", async () => {
        const where = `WHERE id = '${other.id}'`;
        for (const [caller, text] of [
            [member, `UPDATE members SET bio = 'x' ${where}`],
            [editor, `UPDATE members SET bio = 'x' ${where}`],
            [editor, `DELETE FROM members ${where}`],
            [member, 'UPDATE forum SET registration_open = false'],
        ]) {
            expect((await run(caller, text)).numAffectedRows).toBe(0n);
        }
        const promotion = `SELECT change_membership('${member.id}', 'editor', NULL)`;
        await expect(run(member, promotion)).rejects.toMatchObject({ code: '42501' });
    });

    test('meets a row policy on every table that it may touch', async () => {
        const { rows } = await run(
            member,
            `SELECT relname FROM pg_class
            WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND NOT relrowsecurity
                AND (has_any_column_privilege(oid, 'SELECT, INSERT, UPDATE')
                    OR has_table_privilege(oid, 'DELETE'))`
        );
        expect(rows).toEqual([]);
    });

    test("finds a fixed search path on every function that has the server's rights", async () => {
        const { rows } = await run(
            member,
            `SELECT proname FROM pg_proc
            WHERE pronamespace = 'public'::regnamespace AND prosecdef
                AND coalesce(proconfig::text, '') NOT LIKE '%search_path=%pg_temp%'`
        );
        expect(rows).toEqual([]);
    });
});

import { asMember } from '../config/database.js';
import { findListVersions } from '../models/listVersions.js';

/**
 * Answers with `read(db)`, a list that devices keep a copy of. With `?known=` it adds the `version`
 * of the list `name`, or answers 204 if the device has that one.
 */
export const showOwnList = async (req, res, name, read) => {
    const { known } = req.input;
    const list = await asMember(req.member.id, async (db) => {
        if (known === null) return read(db);
        // Before the rows: a change in between then costs one more read, and is not missed.
        const { [name]: version } = await findListVersions(db);
        return version !== known && { ...(await read(db)), version };
    });
    if (list) res.json(list);
    else res.status(204).end();
};

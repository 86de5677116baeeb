import { asMember } from '../../config/database.js';

/** Runs SQL as a member, past every controller. */
export const runAs = ({ id }, query) => asMember(id, (db) => query.execute(db));

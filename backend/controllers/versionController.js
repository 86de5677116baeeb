import { asMember } from '../config/database.js';
import { findListVersions } from '../models/listVersions.js';

// GET /versions
// Member
export const showVersions = async (req, res) => {
    res.json(await asMember(req.member.id, findListVersions));
};

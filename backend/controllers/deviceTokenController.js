import { asServer } from '../config/database.js';
import { putDeviceToken } from '../models/accounts/deviceTokens.js';

// PUT /device-token
// Member
export const saveDeviceToken = async (req, res) => {
    const { id: memberId, signInId } = req.member;
    await asServer((db) => putDeviceToken(db, { ...req.input, memberId, signInId }));
    res.status(204).end();
};

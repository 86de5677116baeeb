import { withDiskRoom } from '../services/media/diskReserve.js';
import { findOwnUpload } from '../services/media/finishedUploads.js';
import { answerTus, TUS_EXTENSIONS } from '../services/media/resumableUploads.js';

// OPTIONS /uploads
// Anyone. The policy on origins then ends the answer.
export const describeUploads = (_req, res, next) => {
    res.set({ 'Tus-Version': '1.0.0', 'Tus-Extension': TUS_EXTENSIONS.join() });
    next();
};

// POST /uploads
// Member
export const createUpload = answerTus;

// HEAD and DELETE /uploads/:id
// The member who created it
export const reachUpload = async (req, res) => {
    await findOwnUpload(req.member.id, req.params.id);
    await answerTus(req, res);
};

// PATCH /uploads/:id
// The member who created it
export const continueUpload = async (req, res) => {
    const { size } = await findOwnUpload(req.member.id, req.params.id);
    const bytes = Math.min(size, Number(req.get('Content-Length') ?? size));
    await withDiskRoom(bytes, () => answerTus(req, res));
};

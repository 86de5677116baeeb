// The tus protocol. Servers that share the folder need no lock between them: a request that lingers
// on one can only write the same bytes to the same place as its successor on another.
import { randomUUID } from 'node:crypto';

import { FileStore } from '@tus/file-store';
import { Server } from '@tus/server';

import { MEDIA_LIMITS } from '../../../common/limits.js';
import { getDatabase } from '../../config/database.js';
import { deleteUpload, findUpload, insertUpload } from '../../models/uploads.js';
import Refusal from '../../utils/Refusal.js';
import { syncPath } from '../../utils/syncTree.js';

import { spendAllowance } from './allowance.js';
import { withDiskRoom } from './diskReserve.js';
import { checkFileSize } from './mediaRefusals.js';
import {
    createUploadsFolder,
    getUploadsFolder,
    locateUpload,
    UPLOAD_LIFE_MS,
} from './uploadsFolder.js';

export const TUS_EXTENSIONS = ['creation', 'creation-with-upload', 'termination', 'expiration'];

const LARGEST_KIND = 'video';
// How long a request that has gone silent may hold up the one that resumes it.
const HAND_OVER_MS = 100;

const uploadRows = {
    get: async (id) => {
        const row = await findUpload(getDatabase(), { id });
        return row && { ...row, creation_date: row.createdAt.toISOString() };
    },
    set: (id, { size, metadata: { memberId, ...metadata } }) =>
        insertUpload(getDatabase(), { id, memberId, size, metadata }),
    delete: (id) => deleteUpload(getDatabase(), id),
};

class UploadStore extends FileStore {
    extensions = TUS_EXTENSIONS;

    // Its file is emptied once the Media is made, and it must still count as finished.
    async getUpload(id) {
        const upload = await super.getUpload(id);
        const row = await uploadRows.get(id);
        return row?.mediaUrl ? Object.assign(upload, { offset: upload.size }) : upload;
    }

    // As shipped it never syncs, so a power cut could leave a hole behind an acknowledged offset.
    async write(readable, id, offset) {
        const reached = await super.write(readable, id, offset);
        await syncPath(locateUpload(id));
        return reached;
    }
}

const getExpressRequest = (request) => request.runtime.node.req;

const admitUpload = async (request, { size, metadata }) => {
    const memberId = getExpressRequest(request).member.id;
    const kind = metadata?.kind ?? LARGEST_KIND;
    if (!Object.hasOwn(MEDIA_LIMITS, kind)) throw Refusal.invalid({ kind: { code: 'malformed' } });
    checkFileSize(kind, size);
    await withDiskRoom(size, () => spendAllowance(memberId, size));
    return { metadata: { ...metadata, memberId } };
};

let server;

export const openResumableUploads = async () => {
    await createUploadsFolder();
    server = new Server({
        path: '/uploads',
        relativeLocation: true,
        datastore: new UploadStore({
            directory: getUploadsFolder(),
            configstore: uploadRows,
            expirationPeriodInMilliseconds: UPLOAD_LIFE_MS,
        }),
        lockDrainTimeout: HAND_OVER_MS,
        // The app's own policy on origins stands.
        allowedOrigins: () => false,
        namingFunction: () => randomUUID(),
        getFileIdFromRequest: (request) => getExpressRequest(request).params.id,
        onUploadCreate: admitUpload,
        // What is not an answer of the protocol's is refused like any other call.
        onResponseError: (_request, error) => {
            if (!error.status_code) throw error;
        },
    });
};

export const answerTus = (req, res) => server.handle(req, res);

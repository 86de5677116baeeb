import multer from 'multer';

import { MB, MEDIA_LIMITS, WAVEFORM } from '../../common/limits.js';
import { accept, checkFields, line, optional, refuse, uuid } from '../../common/rules.js';
import { spendAllowance } from '../services/media/allowance.js';
import { withDiskRoom } from '../services/media/diskReserve.js';
import { checkFileSize, refuseOversize } from '../services/media/mediaRefusals.js';
import Refusal from '../utils/Refusal.js';

const FILE_PARTS = [
    { name: 'file', maxCount: 1 },
    { name: 'poster', maxCount: 1 },
];
const PART_LIMITS = { parts: 10, fieldSize: 16_384, fieldNestingDepth: 0 };
const ENVELOPE_BYTES = MB / 16;

const MAX_BARS = 500;

const isBar = (value) => Number.isFinite(value) && value >= 0;

// Bars on another scale than the app's, such as 0 to 1, are brought to its full height.
const scaleBars = (bars) => {
    if (bars.every((bar) => Number.isInteger(bar) && bar <= WAVEFORM.peak)) return bars;
    const tallest = Math.max(...bars);
    return bars.map((bar) => Math.round((bar / tallest) * WAVEFORM.peak));
};

const waveform = (input) => {
    try {
        const bars = typeof input === 'string' ? JSON.parse(input) : input;
        const isValid = bars.length <= MAX_BARS && bars.every(isBar);
        return isValid ? accept(scaleBars(bars)) : refuse('malformed');
    } catch {
        return refuse('malformed');
    }
};

const TEXT_PARTS = {
    uploadId: optional(uuid),
    waveform: optional(waveform),
    // React Native percent-encodes the name of a file part, so the app sends the real one beside it.
    fileName: optional(line({ max: 1000 })),
};

/**
 * Closing a connection that is still being written to resets it, and the refusal is lost. Kept
 * open, it carries the answer at once while Node discards the rest of the upload.
 */
export const keepConnectionOpen = (_req, res, next) => {
    res.set('Connection', 'keep-alive');
    next();
};

/** The most that the body can hold. Refuses what the headers already show to be too much. */
const measureBody = (req, kind) => {
    const posterBytes = kind === 'video' ? MEDIA_LIMITS.image.bytes : 0;
    const most = MEDIA_LIMITS[kind].bytes + posterBytes + ENVELOPE_BYTES;
    const declared = Number(req.get('Content-Length') ?? most);
    if (declared > most) throw refuseOversize(kind);
    return declared;
};

const explainFailure = (error) =>
    error.syscall ? error : new Refusal('invalid', `The upload is malformed: ${error.message}.`);

const streamToFolder = (req, res, kind, folder) =>
    new Promise((resolve, reject) => {
        const parse = multer({
            storage: multer.diskStorage({ destination: (_req, _file, done) => done(null, folder) }),
            limits: { ...PART_LIMITS, fileSize: MEDIA_LIMITS[kind].bytes },
            defParamCharset: 'utf8',
            // multer reports an oversized part only once the whole body has arrived.
            streamHandler: (body, parser) => {
                parser.on('file', (_name, part) =>
                    part.on('limit', () => reject(refuseOversize(kind)))
                );
                body.pipe(parser);
            },
        }).fields(FILE_PARTS);
        parse(req, res, (error) => (error ? reject(explainFailure(error)) : resolve()));
    });

const readParts = async (req, res, kind, folder) => {
    // A request that ended while it waited for its sign-in check would never be heard from again.
    if (req.destroyed && req.is('multipart')) throw explainFailure(new Error('Request closed'));
    await streamToFolder(req, res, kind, folder);

    const [file] = req.files?.file ?? [];
    const [poster] = req.files?.poster ?? [];
    if (file) checkFileSize(kind, file.size);
    if (poster?.size > MEDIA_LIMITS.image.bytes) throw refuseOversize('image');

    const { values, problems } = checkFields(TEXT_PARTS, req.body ?? {});
    if (problems) throw Refusal.invalid(problems);
    if (!file && !values.uploadId) throw Refusal.invalid({ file: { code: 'required' } });
    if (file && values.uploadId) throw Refusal.invalid({ uploadId: { code: 'malformed' } });
    return { ...values, file, poster };
};

/** Writes the request's files into `folder`. Gives `file`, `poster` and the text parts. */
export const receiveParts = (req, res, kind, folder) => {
    if (!req.is('multipart')) return readParts(req, res, kind, folder);

    const bytes = measureBody(req, kind);
    return withDiskRoom(bytes, async () => {
        const correctAllowance = await spendAllowance(req.member.id, bytes);
        let parts;
        try {
            parts = await readParts(req, res, kind, folder);
            return parts;
        } finally {
            await correctAllowance((parts?.file?.size ?? 0) + (parts?.poster?.size ?? 0));
        }
    });
};

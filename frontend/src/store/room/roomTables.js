// Messages and quotes are kept in small buckets, so that a change copies one bucket and not the
// whole history.
const SEQS_PER_BUCKET = 64;

const bucketOfSeq = (seq) => Math.floor(seq / SEQS_PER_BUCKET);
const bucketOfId = (id) => id.slice(0, 2);

const put = (table, bucket, key, value) => {
    table[bucket] ??= {};
    table[bucket][key] = value;
};

export const findBySeq = ({ messages }, seq) => messages[bucketOfSeq(seq)]?.[seq];

export const findById = (room, id) => {
    const message = findBySeq(room, room.seqs[bucketOfId(id)]?.[id]);
    return message?.id === id ? message : undefined;
};

export const putMessage = (room, message) => {
    put(room.messages, bucketOfSeq(message.seq), message.seq, message);
    put(room.seqs, bucketOfId(message.id), message.id, message.seq);
    room.lastSeq = Math.max(room.lastSeq, message.seq);
};

export const findQuote = ({ quotes }, id) => quotes[bucketOfId(id)]?.[id];

export const putQuote = (room, quote) => put(room.quotes, bucketOfId(quote.id), quote.id, quote);

/**
 * The loaded messages from one seq to another, oldest first: whole-number keys come in order.
 * `readBucket` can give something else with a `seq` for each message of a bucket.
 */
export const listMessages = ({ messages }, from, to = Infinity, readBucket = Object.values) => {
    const [first, last] = [from, to].map(bucketOfSeq);
    const isWanted = ({ seq }) => seq >= from && seq <= to;
    const listed = [];
    for (const [number, bucket] of Object.entries(messages)) {
        if (number < first || number > last) continue;
        const entries = readBucket(bucket);
        listed.push(...(number > first && number < last ? entries : entries.filter(isWanted)));
    }
    return listed;
};

/** The last seq of the unbroken run of loaded messages from `seq`, going back (-1) or forward (1). */
export const findEndOfRun = (room, seq, step) => {
    let end = seq;
    while (findBySeq(room, end + step)) end += step;
    return end;
};

export const listPinnedIds = ({ pins }) =>
    Object.keys(pins ?? {}).filter((id) => pins[id].pinnedAt);

/** Times in ISO 8601 and UTC sort as text, which is much quicker than parsing them. */
export const byLatestSave = (one, other) =>
    Number(one.savedAt < other.savedAt) - Number(one.savedAt > other.savedAt);

export const listSavedIds = ({ savedAt }) =>
    Object.keys(savedAt)
        .map((id) => ({ id, savedAt: savedAt[id] }))
        .sort(byLatestSave)
        .map(({ id }) => id);

// The list's rows that stand for several messages. Each has them as `parts`.
import { shallowEqual } from 'react-redux';

const MOST_PARTS = 20;
// A part that came much later would go unseen in a mosaic far above.
export const MOST_ALBUM_SPAN = 30;

const GRID_COLUMNS = 3;

export const isPictured = ({ type }) => type === 'image' || type === 'video';

// One that failed stands alone, above its reason and its Retry button.
const joinsAlbum = (row) =>
    row.albumId && isPictured(row) && !row.isBlocked && row.localStatus !== 'failed';

/** The parts whose captions need a number to tell which picture they describe. */
export const listNumbered = (parts) => {
    const captioned = parts.filter(({ text }) => text);
    return captioned.length > 1 ? captioned : [];
};

const joinCaptions = (parts) =>
    listNumbered(parts)
        .map(({ text }, index) => `${index + 1}. ${text}`)
        .join('\n') ||
    (parts.find(({ text }) => text)?.text ?? null);

// Removed parts leave the mosaic. The last one left, or the first if none is, is a plain row.
const toAlbumRow = ({ key, members }) => {
    const parts = members.filter(({ deletedAt }) => !deletedAt);
    const place = { key, seq: members[0].seq, seqs: members.map(({ seq }) => seq) };
    if (parts.length < 2) return { ...(parts[0] ?? members[0]), ...place };
    const findField = (name) => parts.find((part) => part[name])?.[name];
    return {
        ...parts[0],
        ...place,
        parts,
        text: joinCaptions(parts),
        editedAt: findField('editedAt'),
        hasPendingEdit: findField('hasPendingEdit'),
        concern: findField('concern'),
        mentioned: parts.flatMap(({ mentioned }) => mentioned),
        localStatus: parts.at(-1).localStatus,
        // The tiles show these.
        reactions: [],
        saved: false,
        pinnedAt: null,
    };
};

const built = new WeakMap();

// The same object for the same messages, so that the list does not render it again.
const reuse = (group, build) => {
    const last = built.get(group.members[0]);
    if (last?.row.key === group.key && shallowEqual(last.members, group.members)) return last.row;
    const row = build(group);
    built.set(group.members[0], { members: group.members, row });
    return row;
};

/** Each album becomes one row in the place of its first message. `seqs` are those it stands for. */
export const foldAlbums = (rows) => {
    const latest = new Map();
    const folded = [];
    for (const row of rows) {
        if (!joinsAlbum(row)) {
            folded.push(row);
            continue;
        }
        const open = latest.get(row.albumId);
        const isNear = open && folded.length - open.index <= MOST_ALBUM_SPAN;
        if (isNear && open.members.length < MOST_PARTS) open.members.push(row);
        else {
            const group = {
                key: open ? row.key : `album ${row.albumId}`,
                index: folded.length,
                members: [row],
            };
            latest.set(row.albumId, group);
            folded.push(group);
        }
    }
    return folded.map((each) => (each.members ? reuse(each, toAlbumRow) : each));
};

const toGridRow = ({ key, members }) => ({
    key,
    type: 'grid',
    seq: members[0].seq,
    parts: members,
    isBeforeStart: key < 0,
});

/** Lines of a grid, counted both ways from `startSeq`, so that an older page moves no picture. */
export const foldGrid = (rows, startSeq) => {
    const start = rows.filter(({ seq }) => seq && seq < startSeq).length;
    const lines = [];
    rows.forEach((row, index) => {
        const key = String(Math.floor((index - start) / GRID_COLUMNS));
        if (lines.at(-1)?.key === key) lines.at(-1).members.push(row);
        else lines.push({ key, members: [row] });
    });
    return lines.map((line) => reuse(line, toGridRow));
};

const countPerLine = (count) => {
    if (count === 3) return [1, 2];
    const pairs = (3 - (count % 3)) % 3;
    return [...Array(pairs).fill(2), ...Array((count - 2 * pairs) / 3).fill(3)];
};

/** The size of each of `count` tiles, which wrap into full lines of `width`, the larger first. */
export const layOutMosaic = (count, width, gap) =>
    countPerLine(count).flatMap((inLine) => {
        const side = Math.floor((width - gap * (inLine - 1)) / inLine);
        return Array(inLine).fill({
            width: side,
            height: Math.min(side, Math.round(width * 0.55)),
        });
    });

// The one rule for what deserves a notification. `facts` is what the device knows now, where a part
// that may be outdated is null, and `heard` is what the rule gave back last time. The first sight
// of a part is only noted, so a new sign-in has no backlog. A gathering that `isLive` came by the
// socket, and is never backlog.

export const CHAT_LEVELS = ['all', 'mentions', 'none'];

const isSameGroup = (shown, items) =>
    items.filter(({ id, editedAt = null }) => shown[id] === editedAt).length ===
    Object.keys(shown).length;

/** One notification stands for all `unread` items that came while the member was away. */
const followGroup = (type, { unread, isNew, isInFront }, shown = {}) => {
    const added = isInFront ? [] : unread.filter(isNew);
    const isUnchanged = added.length === 0 && isSameGroup(shown, unread);
    if (isUnchanged) return { shown, messages: [] };

    // A member who is reading through the group has no more use for its notification.
    const items = isInFront ? [] : unread.filter((item) => item.id in shown || isNew(item));
    return {
        shown: Object.fromEntries(items.map(({ id, editedAt = null }) => [id, editedAt])),
        messages: [{ type, items, isNew: added.length > 0 }],
    };
};

const followChat = ({ chat, chatLevel, isInFront }, heard) => {
    const { epoch, lastSeq, unreadRows } = chat;
    // After a restore the seqs start again.
    const since = heard?.epoch === epoch ? heard.seq : lastSeq;
    const isWanted = ({ isOwn, isBlocked, deletedAt, concern }) =>
        !(isOwn || isBlocked || deletedAt) &&
        (chatLevel === 'all' || (chatLevel === 'mentions' && Boolean(concern)));
    const { shown, messages } = followGroup(
        'chat',
        { unread: unreadRows.filter(isWanted), isNew: ({ seq }) => seq > since, isInFront },
        heard?.shown
    );
    return { heard: { epoch, seq: Math.max(since, lastSeq), shown }, messages };
};

// Times in ISO 8601 and UTC sort as text.
const findLatest = (items, since = '') =>
    items.reduce((latest, { publishedAt }) => (publishedAt > latest ? publishedAt : latest), since);

const followNews = ({ news, accountId, blocked, isInFront }, heard) => {
    const since = heard?.time ?? findLatest(news);
    const isWanted = ({ isUnread, authorId }) =>
        isUnread && authorId !== accountId && !(authorId in blocked);
    const unread = news.filter(isWanted);
    const isNew = ({ publishedAt }) => publishedAt > since;
    const { shown, messages } = followGroup('news', { unread, isNew, isInFront }, heard?.shown);
    return { heard: { time: findLatest(unread, since), shown }, messages };
};

const isByOther = (accountId) => (gathering) => gathering.planChangedBy !== accountId;

// A change of plan is told in front too, since no screen but Gathering shows it.
const followMoves = ({ moves, accountId }, heard) => {
    const times = Object.fromEntries(moves.map(({ id, movedAt }) => [id, movedAt]));
    const moved = moves
        .filter(isByOther(accountId))
        .filter(({ id, movedAt, isLive }) => (heard ? movedAt > (heard[id] ?? '') : isLive));
    const overIds = Object.keys(heard ?? {}).filter((id) => !(id in times));
    return {
        heard: times,
        messages: [
            ...overIds.map((id) => ({ type: 'moveWithdrawn', gathering: { id } })),
            ...moved.map((gathering) => ({ type: 'gatheringMoved', gathering })),
        ],
    };
};

const followCancellations = ({ cancellations, accountId }, heard) => {
    const unheard = cancellations.filter(({ id }) => !heard?.includes(id));
    return {
        heard: [...(heard ?? []), ...unheard.map(({ id }) => id)],
        messages: unheard
            .filter(isByOther(accountId))
            .filter(({ isLive }) => heard || isLive)
            .map((gathering) => ({ type: 'gatheringCancelled', gathering })),
    };
};

const PARTS = {
    chat: followChat,
    news: followNews,
    moves: followMoves,
    cancellations: followCancellations,
};

/** Gives `{ messages, heard }`: what the PushService delivers, and what it must remember. */
export const decidePushMessages = (facts, heard) => {
    const decided = { messages: [], heard: { ...heard } };
    for (const [name, follow] of Object.entries(PARTS)) {
        if (!facts[name]) continue;
        const part = follow(facts, heard[name]);
        decided.heard[name] = part.heard;
        decided.messages.push(...part.messages);
    }
    return decided;
};

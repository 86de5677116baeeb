// Tells connected devices what has been committed. With no socket server, as in the CLI, it is silent.
let io;
let room;

export const EDITORS_CHANNEL = 'editors';
export const getMemberChannel = (memberId) => `member:${memberId}`;
export const getSignInChannel = (signInId) => `sign-in:${signInId}`;

/** `room` is `{ feed, wakeOtherServers }`. */
export const attachAnnouncer = (socketServer, attachedRoom) => {
    io = socketServer;
    room = attachedRoom;
};

export const announceToAll = (event, payload) => io?.emit(event, payload);

export const announceToMember = (memberId, event, payload) =>
    io?.to(getMemberChannel(memberId)).emit(event, payload);

/** For what each server announces by itself, having read it from the room's log. */
export const announceToMemberHere = (memberId, event, payload) =>
    io?.local.to(getMemberChannel(memberId)).emit(event, payload);

export const announceToEditors = (event, payload) => io?.to(EDITORS_CHANNEL).emit(event, payload);

export const disconnectSignIn = (signInId) =>
    io?.in(getSignInChannel(signInId)).disconnectSockets(true);

export const disconnectMember = (memberId) =>
    io?.in(getMemberChannel(memberId)).disconnectSockets(true);

export const announceRoleChange = (memberId, role) => {
    const devices = io?.in(getMemberChannel(memberId));
    if (role === 'editor') devices?.socketsJoin(EDITORS_CHANNEL);
    else devices?.socketsLeave(EDITORS_CHANNEL);
};

/** For the writer, which already has the entries that its batch made. */
export const announceLogEntries = (entries) => {
    room?.wakeOtherServers();
    room?.feed.deliver(entries);
};

/** For any other transaction that has spent a rev: a rename, a deletion, a resolved report. */
export const announceRoomChanges = async () => {
    room?.wakeOtherServers();
    await room?.feed.catchUp();
};

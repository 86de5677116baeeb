let io;

export const attachAnnouncer = (socketServer) => {
    io = socketServer;
};

export const announceToAll = (event, payload) => io?.emit(event, payload);

export const announceToMember = (memberId, event, payload) =>
    io?.to(`member:${memberId}`).emit(event, payload);

export const announceToEditors = (event, payload) => io?.to('editors').emit(event, payload);

export const disconnectSignIn = (signInId) => io?.in(`sign-in:${signInId}`).disconnectSockets(true);

export const disconnectMember = (memberId) => io?.in(`member:${memberId}`).disconnectSockets(true);

export const announceRoleChange = (memberId, role) => {
    const devices = io?.in(`member:${memberId}`);
    if (role === 'editor') devices?.socketsJoin('editors');
    else devices?.socketsLeave('editors');
};

export const announceRoomChanges = async () => {};

import { getDatabase } from '../config/database.js';
import { findStandingSignIns } from '../models/accounts/signIns.js';
import { EDITORS_CHANNEL, getMemberChannel, getSignInChannel } from '../services/announcer.js';
import { identifyCaller } from '../services/signIns.js';
import { toRefusal } from '../utils/toRefusal.js';

/** Socket.IO middleware. The token is checked once: the socket then lasts as long as the sign-in. */
export const checkSignIn = async (socket, next) => {
    try {
        socket.data.member = await identifyCaller(socket.handshake.auth.token);
        next();
    } catch (error) {
        const { code, message } = toRefusal(error);
        next(Object.assign(new Error(message), { data: { code } }));
    }
};

const followRole = (socket, role) =>
    role === 'editor' ? socket.join(EDITORS_CHANNEL) : socket.leave(EDITORS_CHANNEL);

export const joinChannels = (socket) => {
    const { id, role, signInId } = socket.data.member;
    socket.join([getMemberChannel(id), getSignInChannel(signInId)]);
    followRole(socket, role);
};

/**
 * Sign-outs, suspensions and roles are announced at once. This catches what no announcement did:
 * a sign-in that lapsed, or a change made during a handshake or while another server was cut off.
 */
export const recheckSignIns = async (io) => {
    const sockets = [...io.sockets.sockets.values()];
    if (sockets.length === 0) return;
    const signInIds = sockets.map((socket) => socket.data.member.signInId);
    const standing = await findStandingSignIns(getDatabase(), signInIds);
    const roles = new Map(standing.map(({ id, role }) => [id, role]));

    for (const socket of sockets) {
        const role = roles.get(socket.data.member.signInId);
        if (role) followRole(socket, role);
        else socket.disconnect(true);
    }
};

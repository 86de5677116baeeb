import { Server } from 'socket.io';

import { attachAnnouncer } from '../services/announcer.js';
import { identifyCaller } from '../services/signIns.js';
import { toRefusal } from '../utils/toRefusal.js';

export const startSockets = async (httpServer) => {
    const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
    io.use(async (socket, next) => {
        try {
            const { id, role, signInId } = await identifyCaller(socket.handshake.auth.token);
            socket.join([`member:${id}`, `sign-in:${signInId}`, `${role}s`]);
            next();
        } catch (error) {
            const { code, message } = toRefusal(error);
            next(Object.assign(new Error(message), { data: { code } }));
        }
    });
    attachAnnouncer(io);
    return () => io.close();
};

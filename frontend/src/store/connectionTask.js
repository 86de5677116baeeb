import { watchForeground } from '../services/device/foreground';
import { connectSocket, disconnectSocket, onServerEvent } from '../services/forumSocket';

import { selectHasNetwork, socketChanged } from './connectionSlice';
import { stopAll, watchState } from './watching';

export const keepConnected = (store) => {
    const report = (status) => () => store.dispatch(socketChanged(status));
    const followNetwork = () =>
        selectHasNetwork(store.getState()) ? connectSocket() : disconnectSocket();

    const stop = stopAll([
        onServerEvent('connect', report('connected')),
        onServerEvent('disconnect', report('unreachable')),
        onServerEvent('connect_error', report('unreachable')),
        watchState(store, selectHasNetwork, followNetwork),
        watchForeground((isInFront) => isInFront && followNetwork()),
        disconnectSocket,
    ]);
    followNetwork();
    return stop;
};

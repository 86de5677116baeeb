import { createSlice } from '@reduxjs/toolkit';

import { accountClosed } from './account/accountActions';
import { setField } from './setField';

export const connectionSlice = createSlice({
    name: 'connection',
    initialState: { hasNetwork: true, socket: 'connecting' },
    reducers: {
        networkChanged: (state, { payload: hasNetwork }) => {
            if (hasNetwork !== state.hasNetwork) return { hasNetwork, socket: 'connecting' };
        },
        socketChanged: setField('socket'),
    },
    extraReducers: (builder) =>
        builder.addCase(accountClosed, (state) => {
            state.socket = 'connecting';
        }),
    selectors: {
        selectHasNetwork: (state) => state.hasNetwork,
        selectIsConnected: (state) => state.hasNetwork && state.socket === 'connected',
        /** 'offline', 'connecting', 'unreachable' or 'connected'. */
        selectConnectionStatus: (state) => (state.hasNetwork ? state.socket : 'offline'),
    },
});

export const { networkChanged, socketChanged } = connectionSlice.actions;
export const { selectHasNetwork, selectIsConnected, selectConnectionStatus } =
    connectionSlice.selectors;

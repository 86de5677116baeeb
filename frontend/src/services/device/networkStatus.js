import NetInfo from '@react-native-community/netinfo';

import { SERVER_URL } from './serverAddress';

// NetInfo's own probe would call Google. The socket tells whether the server is reachable.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

/** Tells whether the device has a network: at once, and on each change. */
export const watchNetwork = (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));

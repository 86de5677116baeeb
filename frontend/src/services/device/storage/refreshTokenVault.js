import * as SecureStore from 'expo-secure-store';

import { Failure } from '../../../utils/failures';
import { isMemberPresent } from '../notifications/presence';

const KEY = 'refreshToken';

// The outbox and the background check work while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const TOKEN_DELIVERY = {};

// It reads and writes synchronously. On Android the other calls queue on the one thread that Expo's
// modules share, which the video compressor holds for as long as it works.
export const getRefreshProof = async () => {
    try {
        return { refreshToken: SecureStore.getItem(KEY, OPTIONS) };
    } catch {
        // An iPhone's keychain is shut from a restart until the first unlock.
        if (!isMemberPresent()) throw new Failure({ code: 'unavailable' });
        // Android's keystore can lose its key for good, and the member must then sign in again.
        return { refreshToken: null };
    }
};

export const keepRefreshToken = async (token) => SecureStore.setItem(KEY, token, OPTIONS);

export const forgetRefreshToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);

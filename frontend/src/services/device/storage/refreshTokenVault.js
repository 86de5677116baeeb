import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';

// The outbox may still be sending when the phone locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const TOKEN_DELIVERY = {};

// Android's keystore can lose its key for good. The member must then be able to sign in again.
export const getRefreshProof = async () => ({
    refreshToken: await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
});

export const keepRefreshToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);

export const forgetRefreshToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);

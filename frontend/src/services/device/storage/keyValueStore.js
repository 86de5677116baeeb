import { textStorage } from './textStorage';

// "v1" is the format of what is stored: changing it needs a migration.
export const deviceKey = (name) => `v1:device:${name}`;
export const accountKey = (accountId, name = '') => `v1:account:${accountId}:${name}`;
export const cacheKey = (accountId = '', name = '') =>
    `v1:cache:${accountId && `${accountId}:`}${name}`;

const findKeys = async (prefix) =>
    (await textStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const readValue = async (key) => JSON.parse(await textStorage.getItem(key));

export const readValues = async (prefix) =>
    (await textStorage.multiGet(await findKeys(prefix)))
        .map(([, json]) => JSON.parse(json))
        .filter((value) => value !== null);

export const removeValue = (key) => textStorage.removeItem(key);

export const removeValues = async (prefix) => textStorage.multiRemove(await findKeys(prefix));

/** When the store is full the caches make room, since they can be fetched again. */
export const writeValue = async (key, value) => {
    const json = JSON.stringify(value);
    try {
        await textStorage.setItem(key, json);
    } catch {
        await removeValues(cacheKey());
        await textStorage.setItem(key, json);
    }
};

import AsyncStorage from '@react-native-async-storage/async-storage';

import { HAS_LOCAL_STORAGE } from './browserStorage.web';

const texts = new Map();

const inMemory = {
    getAllKeys: async () => [...texts.keys()],
    getItem: async (key) => texts.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, texts.get(key) ?? null]),
    setItem: async (key, text) => void texts.set(key, text),
    removeItem: async (key) => void texts.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => texts.delete(key)),
};

export const textStorage = HAS_LOCAL_STORAGE ? AsyncStorage : inMemory;

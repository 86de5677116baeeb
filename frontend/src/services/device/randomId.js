import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers withhold randomUUID on plain HTTP, but not getRandomValues.
export const createRandomId = () => v4({ random: getRandomValues(new Uint8Array(16)) });

import { getSnapshot } from '../../backend/tests/support/testData.js';

// Once, before the workers race to make it.
export default async () => {
    await getSnapshot();
};

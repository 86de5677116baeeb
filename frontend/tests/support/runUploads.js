import { accountKey } from '../../src/services/device/storage/keyValueStore';
import { selectAccountId } from '../../src/store/account/accountSlice';
import { selectNewsDrafts } from '../../src/store/news/newsDraftsSlice';
import { keepStored } from '../../src/store/persistence';
import { runOutbox } from '../../src/store/room/outbox/outboxTask';
import { stopAll } from '../../src/store/watching';

let stop;

afterEach(() => stop?.());

/** Runs the outbox and stores the news drafts, which share its files. It ends any earlier run. */
export const runUploads = (store) => {
    stop?.();
    const key = accountKey(selectAccountId(store.getState()), 'newsDrafts');
    stop = stopAll([runOutbox(store), keepStored(store, key, { select: selectNewsDrafts })]);
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { toCursor } from '../../../common/cursors';
import { NewsNavigator } from '../../src/navigation/tabStacks';
import NewsItemScreen from '../../src/screens/news/NewsItemScreen';
import { fetchNews, fetchNewsItem } from '../../src/services/api/newsService';
import { fetchSummary } from '../../src/services/api/summaryService';
import { forgetCachedMedia } from '../../src/services/device/media/mediaCache';
import { cacheKey, writeValue } from '../../src/services/device/storage/keyValueStore';
import { accountClosed, accountOpened } from '../../src/store/account/accountActions';
import { networkChanged, socketChanged } from '../../src/store/connectionSlice';
import { selectList } from '../../src/store/lists/listsApi';
import { listsFeature } from '../../src/store/lists/listsFeature';
import { BUDGET_BYTES, fitToBudget, migrateLists } from '../../src/store/lists/listStorage';
import { followNews } from '../../src/store/news/newsFeature';
import { newsList, selectNewsItem } from '../../src/store/news/newsList';
import { stopAll } from '../../src/store/watching';
import { Failure } from '../../src/utils/failures';
import { GATHERING } from '../support/exampleGathering';
import { asStoredNews, makeMedia, makeNewsItem } from '../support/exampleNews';
import { createAwaited, server } from '../support/fakeForumSocket';
import { createOpenStore, EDITOR, MEMBER, renderScreen } from '../support/renderScreen';

jest.mock('../../src/services/api/newsService');
jest.mock('../../src/services/api/summaryService');
jest.mock('../../src/services/device/media/mediaCache');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));

const UNREACHABLE = new Failure({ code: 'unreachable' });

let published;
let store;
let stopTasks;

const countDown = (from, to, details) =>
    Array.from({ length: from - to + 1 }, (_, at) => makeNewsItem(from - at, details));
const cursorAfter = ({ publishedAt, id }) => toCursor([publishedAt, id]);

// In steps, since a step's effects, which may ask for more, run only at its end.
const pass = async (milliseconds = 200) => {
    for (let step = 0; step < 4; step += 1)
        await act(() => jest.advanceTimersByTimeAsync(milliseconds / 4));
};
const emit = (...event) => {
    act(() => void server.emit(...event));
    return pass();
};
const connect = (version) => {
    fetchSummary.mockResolvedValue({ versions: { news: version } });
    act(() => void store.dispatch(socketChanged('connected')));
    return emit('connect');
};
const scrollToEnd = () => {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    return pass();
};

const getList = () => selectList(store.getState(), newsList);
const getStored = () => ({
    lists: JSON.parse(JSON.stringify(fitToBudget(store.getState().lists.queries))),
});

const start = (stored, Screen = NewsNavigator, params) => {
    stopTasks?.();
    store = renderScreen(Screen, { stored, params });
    stopTasks = stopAll([...listsFeature.tasks, followNews].map((task) => task(store)));
    return pass();
};
const restart = (...args) => {
    const stored = getStored();
    screen.unmount();
    return start(stored, ...args);
};
const goOffline = () =>
    [fetchNews, fetchNewsItem].forEach((call) => call.mockRejectedValue(UNREACHABLE));

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    fetchNews.mockImplementation(async ({ cursor, limit }) => {
        const rest = published.slice(
            published.findIndex((item) => cursorAfter(item) === cursor) + 1
        );
        const items = rest.slice(0, limit);
        return { items, nextCursor: rest.length > limit ? cursorAfter(items.at(-1)) : null };
    });
    fetchNewsItem.mockImplementation(
        async (id) =>
            published.find((item) => item.id === id) ??
            Promise.reject(new Failure({ code: 'not_found' }))
    );
});

afterEach(() => {
    stopTasks?.();
    stopTasks = null;
});

test('all 60 items that were read, and one that a link opened, are there after a restart offline', async () => {
    published = countDown(90, 1);
    await start();
    await scrollToEnd();
    await scrollToEnd();
    await restart(NewsItemScreen, { id: 'item-3' });
    expect(getList().items).toEqual(published.slice(0, 60));

    goOffline();
    for (const number of [31, 3]) {
        await restart(NewsItemScreen, { id: `item-${number}` });
        expect(screen.getByRole('heading', { name: `Item ${number}` })).toBeOnTheScreen();
    }
});

test('a start reads nothing if the version stands, and else catches up on all pages that were read', async () => {
    published = countDown(70, 1);
    await start();
    await connect('first');
    await scrollToEnd();
    fetchNews.mockClear();
    await restart();
    await connect('first');
    expect(fetchNews).not.toHaveBeenCalled();

    published = [...countDown(75, 51), makeNewsItem(49, { title: 'Edited' }), ...countDown(48, 1)];
    await restart();
    await connect('second');
    expect(getList().items).toEqual(published.slice(0, 60));
    expect(forgetCachedMedia.mock.calls).toEqual([[['/media/50.jpg', '/media/50.webp']]]);
    await scrollToEnd();
    expect(getList().items).toEqual(published);
});

test('a changed item that could not be read is tried until the list has it', async () => {
    published = countDown(2, 1);
    await start();
    await connect('first');
    published = [makeNewsItem(2, { title: 'Edited' }), makeNewsItem(1)];
    fetchNewsItem.mockRejectedValueOnce(UNREACHABLE);
    fetchNews.mockRejectedValueOnce(UNREACHABLE);
    await emit('news.changed', { id: 'item-2' });
    expect(screen.queryByText('Edited')).toBeNull();
    await pass(8000);
    expect(screen.getByText('Edited')).toBeOnTheScreen();
});

test('a live change reads only its item, and moves "last updated"', async () => {
    jest.setSystemTime(new Date(2030, 0, 1, 9, 0));
    published = countDown(1, 1);
    await start();
    await connect('first');
    fetchNews.mockClear();
    jest.setSystemTime(new Date(2030, 0, 1, 11, 30));
    published = countDown(2, 1);
    await emit('news.changed', { id: 'item-2' });
    act(() => void store.dispatch(networkChanged(false)));
    expect(getList().items).toEqual(published);
    expect(fetchNews).not.toHaveBeenCalled();
    expect(screen.getByText(/Last updated.*11:30/)).toBeOnTheScreen();
});

test('a page that was on its way does not undo a live change', async () => {
    published = countDown(30, 1);
    await start();
    await connect('first');
    const page = createAwaited();
    fetchNews.mockReturnValueOnce(page);
    await scrollToEnd();
    published = countDown(31, 1);
    await emit('news.changed', { id: 'item-31' });
    page.resolve({ items: countDown(10, 1), nextCursor: null });
    await pass();
    expect(getList().items).toEqual(published);
});

test('the budget holds 200 ordinary Arabic items, and a list that it cut pages on', async () => {
    // As large as the server's descriptions of pictures.
    const images = [1, 2, 3].map((name) => makeMedia(String(name).repeat(90)));
    published = countDown(500, 1, { images, body: 'خبر '.repeat(375) });
    await start(asStoredNews(published));
    expect(Buffer.byteLength(JSON.stringify(getStored().lists))).toBeLessThan(BUDGET_BYTES);
    await restart();
    const count = getList().items.length;
    expect(count).toBeGreaterThanOrEqual(200);
    await scrollToEnd();
    expect(getList().items).toEqual(published.slice(0, count + 20));
});

test('the next member gets nothing of the last one’s, not even a late answer', async () => {
    published = countDown(30, 1);
    await start();
    const page = createAwaited();
    fetchNews.mockReturnValueOnce(page);
    await scrollToEnd();
    screen.unmount();
    stopTasks();
    store.dispatch(accountClosed({ reason: null }));
    store.dispatch(accountOpened({ account: { ...EDITOR, id: 'another' }, stored: {} }));
    page.resolve({ items: countDown(10, 1), nextCursor: null });
    await pass();
    expect(getStored().lists).toEqual([]);
});

test('what 0.2.0 kept is moved, with its place in the news and its coverage', async () => {
    const [newest, last, linked] = [9, 8, 2].map((number) => makeNewsItem(number));
    const photos = [{ id: 'photo', ...makeMedia('photo') }];
    await writeValue(cacheKey(MEMBER.id, 'news'), {
        items: [newest, last, linked],
        reach: `${last.publishedAt} ${last.id}`,
        updatedAt: newest.publishedAt,
    });
    await writeValue(cacheKey(MEMBER.id, 'gatherings'), {
        listing: { items: [GATHERING], hasOlder: false, updatedAt: 1 },
        coverages: [{ id: GATHERING.id, gathering: GATHERING, photos, updatedAt: 1 }],
    });
    const lists = await migrateLists(MEMBER.id);
    store = createOpenStore({ stored: { lists } });
    expect(getList()).toMatchObject({ items: [newest, last], nextCursor: cursorAfter(last) });
    expect(selectNewsItem(store.getState(), linked.id)).toEqual(linked);
    expect(lists.slice(2)).toMatchObject([
        { items: [GATHERING] },
        { arg: GATHERING.id, items: photos },
    ]);
    expect(await AsyncStorage.getAllKeys()).toEqual([cacheKey(MEMBER.id, 'lists')]);
});

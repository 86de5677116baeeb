import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import NewsArticle from '../../src/components/news/NewsArticle';
import NewsCardFace from '../../src/components/news/NewsCardFace';
import { NewsNavigator } from '../../src/navigation/tabStacks';
import {
    fetchNews,
    fetchUnreadNews,
    putNewsMark,
    putNewsReaction,
    putNewsRead,
} from '../../src/services/api/newsService';
import { fetchSummary } from '../../src/services/api/summaryService';
import { networkChanged, socketChanged } from '../../src/store/connectionSlice';
import { selectList } from '../../src/store/lists/listsApi';
import { newsList } from '../../src/store/news/newsList';
import { followNewsReactions } from '../../src/store/news/newsReactions';
import { followUnreadNews, selectUnreadNewsCount } from '../../src/store/news/unreadNews';
import { selectNotice } from '../../src/store/noticeSlice';
import { selectItems } from '../../src/store/room/outbox/outboxSlice';
import { runOutbox } from '../../src/store/room/outbox/outboxTask';
import { selectUnsentWork } from '../../src/store/unsentWork';
import { stopAll } from '../../src/store/watching';
import { Failure } from '../../src/utils/failures';
import { getCropPosition, getUsualFocus } from '../../src/utils/media/pictureSizes';
import { excerptNews } from '../../src/utils/text/newsExcerpt';
import { makeMedia, makeNewsItem } from '../support/exampleNews';
import { server } from '../support/fakeForumSocket';
import { showScreen } from '../support/renderScreen';
import { control, press, settle } from '../support/steps';

jest.mock('expo-linking', () => ({
    ...jest.requireActual('expo-linking'),
    openURL: jest.fn(async () => true),
}));
jest.mock('../../src/services/api/newsService');
jest.mock('../../src/services/api/summaryService');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));

describe('an article', () => {
    const item = makeNewsItem(1, {
        images: ['a', 'b'].map(makeMedia),
        captions: ['The hall', ''],
        format: 'markdown',
        language: 'en',
        body: '## Plan\n**Come** *early*, [see **the** map](https://a.example/map)\nو*أهلا* بكم\n\n1. One\n2. ثان\n\n> <b>Hi</b>',
        translation: { title: 'الخبر', body: '**نص** الخبر' },
    });

    test('draws its Markdown, each line in its own direction, and switches language', async () => {
        await showScreen(() => <NewsArticle item={item} />);
        expect(control('Plan', 'heading')).toBeOnTheScreen();
        expect(screen.getByText('Come')).toHaveStyle({ fontWeight: '700' });
        expect(screen.getByText('early')).toHaveStyle({ fontStyle: 'italic' });
        expect(screen.getByText('أهلا')).toHaveStyle({ fontStyle: 'normal' });
        expect(screen.getByText('وأهلا بكم')).toHaveStyle({ writingDirection: 'rtl' });
        expect(screen.getByText('1.')).toHaveStyle({ writingDirection: 'ltr' });
        expect(screen.getByText('2.')).toHaveStyle({ writingDirection: 'rtl' });
        expect(screen.getByText('<b>Hi</b>')).toBeOnTheScreen();
        await press('see the map', 'link');
        expect(openURL).toHaveBeenCalledWith('https://a.example/map');

        expect(within(screen.getByTestId('news-gallery')).getAllByRole('button')).toEqual([
            control('The hall'),
            control('Open picture 2 of 2'),
        ]);
        expect(screen.getByText('The hall')).toBeOnTheScreen();

        await press('العربية', 'radio');
        expect(control('الخبر', 'heading')).toBeOnTheScreen();
        expect(screen.getByText('نص الخبر')).toBeOnTheScreen();
    });

    test('keeps the symbols of a plain item, and has none in the excerpt of another', async () => {
        const plain = { ...item, format: 'plain' };
        const Both = () => (
            <>
                <NewsArticle item={plain} />
                <NewsCardFace item={item} />
            </>
        );
        await showScreen(Both, { language: 'ar' });
        expect(screen.getByText('**نص** الخبر')).toBeOnTheScreen();
        expect(screen.getByText('نص الخبر')).toBeOnTheScreen();
    });

    test.each([
        [undefined, 'Plan · Come early, see the map · وأهلا بكم · One · ثان · <b>Hi</b>'],
        ['اهلا', '… see the map وأهلا بكم One ثان <b>Hi</b>'],
        ['HALL', 'The hall'],
        ['نص', 'نص الخبر'],
    ])('has an excerpt that shows why %s found it', (query, excerpt) => {
        expect(excerptNews(item, item, query)).toBe(excerpt);
    });

    test('marks a match in its card, whatever the marks on its letters', async () => {
        const found = makeNewsItem(1, { title: 'مَرَّاكُش', body: `${'كلمة '.repeat(90)}إلى مراكش` });
        await showScreen(() => <NewsCardFace item={found} query="مراكش" />);
        expect(screen.getAllByTestId('match').map(({ children }) => children[0])).toEqual([
            'مَرَّاكُش',
            'مراكش',
        ]);
    });

    test.each([
        [{ width: 900, height: 1200 }, null, { left: '50%', top: '7%' }],
        [
            { width: 900, height: 1200 },
            { x: 0, y: 0.95 },
            { left: '50%', top: '100%' },
        ],
        [{ width: 1200, height: 900 }, null, { left: '50%', top: '50%' }],
        [
            { width: 3200, height: 900 },
            { x: 0.375, y: 0 },
            { left: '25%', top: '50%' },
        ],
        [{}, null, { left: '50%', top: '50%' }],
    ])('crops a cover of %j with the focus %j at %j', (size, focus, position) => {
        expect(getCropPosition(size, focus ?? getUsualFocus(size), 16 / 9)).toEqual(position);
    });
});

describe('a reader', () => {
    const items = [3, 2, 1].map((number) => makeNewsItem(number));
    const unreadNews = items.map(({ id, publishedAt }) => ({ id, publishedAt }));
    const at = (second) => `2025-02-01T00:00:0${second}.000Z`;
    const thumbs = (count) => [{ emoji: '👍', count }];
    let store;
    let stop;

    const startOffline = async () => {
        const lists = [{ name: 'news', items, version: 'a', updatedAt: Date.UTC(2025, 0, 2) }];
        store = await showScreen(NewsNavigator, { stored: { lists, unreadNews } });
        await settle(() => {
            store.dispatch(networkChanged(false));
            const tasks = [runOutbox, followUnreadNews, followNewsReactions];
            stop = stopAll(tasks.map((task) => task(store)));
        });
    };
    const emit = (...event) => settle(() => server.emit(...event));
    const connect = async (summary) => {
        fetchSummary.mockResolvedValue({
            unreadNews: { items: [] },
            newsReactions: [],
            versions: { news: 'a' },
            ...summary,
        });
        await settle(() => [networkChanged(true), socketChanged('connected')].map(store.dispatch));
        await emit('connect');
        await waitFor(() => expect(selectItems(store.getState())).toEqual([]));
    };
    const countUnread = () => selectUnreadNewsCount(store.getState());

    beforeEach(() => {
        jest.clearAllMocks();
        return AsyncStorage.clear();
    });
    afterEach(() => stop());

    test('reads and reacts offline, and the server hears of it after a restart', async () => {
        await startOffline();
        await press(/^Item 2/, 'link');
        await waitFor(() => expect(countUnread()).toBe(2));
        expect(selectUnsentWork(store.getState())).toEqual([]);
        await press('React with 👍', 'checkbox');
        expect(await screen.findByRole('checkbox', { name: '👍 1 reaction' })).toBeChecked();
        expect(selectUnsentWork(store.getState())).toEqual([{ name: 'newsReactions', count: 1 }]);

        stop();
        screen.unmount();
        await startOffline();
        await waitFor(() => expect(countUnread()).toBe(2));
        const answer = { id: 'item-2', reactions: thumbs(5), reactedAt: at(1), myReaction: '👍' };
        putNewsReaction.mockResolvedValue(answer);
        await connect({ unreadNews: { items: [unreadNews[0]] } });

        expect(putNewsRead.mock.calls).toEqual([['item-2']]);
        expect(putNewsReaction.mock.calls).toEqual([['item-2', '👍']]);
        expect(screen.getAllByRole('link', { name: /unread/ })).toHaveLength(1);
        expect(screen.getByLabelText('👍 5')).toBeOnTheScreen();
    });

    test('keeps the newest totals and their own newest choice, in any order', async () => {
        await startOffline();
        const change = (second, count, own) => ({
            id: 'item-1',
            reactions: thumbs(count),
            reactedAt: at(second),
            ...own,
        });
        await connect({ newsReactions: [change(1, 1, { myReaction: null })] });
        await press(/^Item 1/, 'link');
        expect(control('👍 1 reaction', 'checkbox')).not.toBeChecked();

        await emit('news.reacted', change(4, 4));
        await emit('news.reacted', change(3, 3, { myReaction: '👍' }));
        await emit('news.reacted', change(2, 2, { myReaction: null }));
        expect(control('👍 4 reactions', 'checkbox')).toBeChecked();

        // The item was deleted meanwhile, which is no failure to tell of.
        putNewsReaction.mockRejectedValue(new Failure({ code: 'not_found' }));
        await press('👍 4 reactions', 'checkbox');
        await waitFor(() => expect(putNewsReaction).toHaveBeenCalledWith('item-1', null));
        await waitFor(() => expect(selectItems(store.getState())).toEqual([]));
        expect(selectNotice(store.getState())).toBeFalsy();
    });

    test('goes back to the totals and unread items of a restored backup', async () => {
        await startOffline();
        await press(/^Item 1/, 'link');
        const latest = { id: 'item-1', reactions: thumbs(4), reactedAt: at(4), myReaction: '👍' };
        await connect({ newsReactions: [latest] });
        expect(control('👍 4 reactions', 'checkbox')).toBeChecked();

        const restored = { ...latest, reactions: thumbs(1), reactedAt: at(1), myReaction: null };
        await connect({
            newsReactions: [restored],
            versions: { news: 'b' },
            unreadNews: { items: unreadNews },
        });
        expect(control('👍 1 reaction', 'checkbox')).not.toBeChecked();
        expect(putNewsRead.mock.calls).toEqual([['item-1'], ['item-1']]);
    });

    test('reads the list again when more reactions changed than a summary holds', async () => {
        await startOffline();
        fetchNews.mockResolvedValue({
            items: [{ ...items[0], reactions: thumbs(7), reactedAt: at(1) }],
        });
        const newsReactions = Array.from({ length: 20 }, (_, id) => ({ id, reactedAt: at(2) }));
        await connect({ newsReactions });
        await screen.findByText('👍 7', { includeHiddenElements: true });

        fetchNews.mockClear();
        const { version } = selectList(store.getState(), newsList);
        await connect({ newsReactions, versions: { news: version } });
        expect(fetchNews).not.toHaveBeenCalled();
    });

    test('clears what they know of, and follows their other devices', async () => {
        await startOffline();
        await press('Mark all as read');
        await waitFor(() => expect(countUnread()).toBe(0));
        expect(screen.queryByRole('button', { name: 'Mark all as read' })).toBeNull();

        // This summary was made before the server had the mark.
        const { id, publishedAt } = makeNewsItem(4);
        await connect({ unreadNews: { items: [{ id, publishedAt }, ...unreadNews] } });
        expect(putNewsMark.mock.calls).toEqual([[items[0].publishedAt]]);
        expect(countUnread()).toBe(1);

        fetchUnreadNews.mockResolvedValue({ items: [] });
        await emit('news.read');
        expect(countUnread()).toBe(0);
    });
});

import { act, screen } from '@testing-library/react-native';

import MessageContent from '../../src/components/chat/message/MessageContent';
import MessageQuote from '../../src/components/chat/message/MessageQuote';
import { fetchGathering } from '../../src/services/api/gatheringService';
import { fetchNews, fetchNewsItem } from '../../src/services/api/newsService';
import { versionsReceived } from '../../src/store/lists/listVersionsSlice';
import { forgetNewsItems, putNewsItem } from '../../src/store/news/newsList';
import { Failure } from '../../src/utils/failures';
import { splitOffCards } from '../../src/utils/text/forumLinks';
import { makeNewsItem } from '../support/exampleNews';
import { createOpenStore, showScreen } from '../support/renderScreen';
import { settle } from '../support/steps';

jest.mock('../../src/services/api/gatheringService');
jest.mock('../../src/services/api/newsService');
jest.mock('../../src/services/device/serverAddress', () => ({ SERVER_URL: 'https://example.org' }));

const SERVER = 'https://example.org';
const toId = (number) => `00000000-0000-4000-8000-00000000000${number}`;
const toLink = (number, kind = 'news') => `${SERVER}/app/${kind}/${toId(number)}`;

test.each([
    [toLink(1), [1], ''],
    [`Before\n${toLink(1)}?from=x\nAfter`, [1], 'Before\nAfter'],
    [`اقرأ ${toLink(1)}، ثم ${toLink(1)}`, [1], `اقرأ ${toLink(1)}، ثم ${toLink(1)}`],
    [`Example.org/app/chat/gathering/${toId(2)}`, [2], ''],
    [[1, 2, 3, 4].map((number) => toLink(number)).join('\n'), [1, 2, 3], toLink(4)],
])('a link of the forum becomes a card (%#)', (text, numbers, words) => {
    const cards = numbers.map((number) => ({ id: toId(number) }));
    expect(splitOffCards(text, SERVER)).toMatchObject({ cards, words });
});

test.each([
    `https://example.org.example.net/app/news/${toId(1)}`,
    `https://example.net/?to=${toLink(1)}`,
    `${toLink(1)}0`,
    toLink(1, 'news-editor'),
])('%s stays an address', (text) =>
    expect(splitOffCards(text, SERVER)).toEqual({ cards: [], words: text })
);

test('cards read only what the device lacks, once, and follow edits and deletions', async () => {
    const translation = { title: 'خبر', body: 'نص' };
    const listed = makeNewsItem(2, { id: toId(2), language: 'en', translation });
    const older = makeNewsItem(1, { id: toId(1) });
    fetchNewsItem.mockResolvedValue(older);
    fetchGathering.mockRejectedValue(new Failure({ code: 'not_found' }));
    const lists = [
        { name: 'news', items: [listed], nextCursor: 'more', version: 'a' },
        { name: 'gatherings', items: [], version: 'a' },
    ];
    const store = createOpenStore({ stored: { lists } });
    store.dispatch(versionsReceived({ news: 'a', gatherings: 'a' }));
    const row = { type: 'text', text: [toLink(1), toLink(2), toLink(3, 'gathering')].join('\n') };
    const Room = () =>
        [1, 2, 3].map((key) => <MessageContent key={key} row={row} width={260} handlers={{}} />);
    const expectCards = (name) => expect(screen.getAllByRole('link', { name })).toHaveLength(3);

    await showScreen(Room, { store, language: 'ar' });
    await screen.findAllByRole('link', { name: /^Item 1/ });
    [/^خبر/, 'هذا اللقاء غير متاح'].forEach(expectCards);

    await settle(() => store.dispatch(putNewsItem({ ...listed, translation: null })));
    await settle(() => store.dispatch(putNewsItem({ ...older, title: 'Edited' })));
    [/^Item 2/, /^Edited/].forEach(expectCards);
    act(() => store.dispatch(forgetNewsItems([older.id])));
    await settle();
    expectCards('هذا الخبر غير متاح');

    expect(fetchNewsItem.mock.calls).toEqual([[older.id]]);
    expect(fetchGathering).toHaveBeenCalledTimes(1);
    expect(fetchNews).not.toHaveBeenCalled();
});

test('a quote names what its message links to, and shows no address', async () => {
    const lists = [{ name: 'news', items: [makeNewsItem(1, { id: toId(1) })] }];
    const texts = [toLink(1), `${toLink(1)}\nWho is coming?`, toLink(2, 'gathering')];
    const Quotes = () =>
        texts.map((text) => (
            <MessageQuote key={text} title="Reply" quote={{ type: 'text', text }} />
        ));
    await showScreen(Quotes, { stored: { lists } });
    for (const words of ['Item 1', 'Who is coming?', 'A gathering']) {
        expect(screen.getByText(words)).toBeOnTheScreen();
    }
});

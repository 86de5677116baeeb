import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, Share } from 'react-native';

import { NewsNavigator } from '../../src/navigation/tabStacks';
import {
    destroyNewsItem,
    fetchNews,
    fetchNewsItem,
    patchNewsItem,
    postNewsItem,
} from '../../src/services/api/newsService';
import { uploadAttachment } from '../../src/services/api/uploadService';
import { pickMedia } from '../../src/services/device/media/mediaPicker';
import { networkChanged, socketChanged } from '../../src/store/connectionSlice';
import { putNewsItem } from '../../src/store/news/newsList';
import { Failure } from '../../src/utils/failures';
import { asStoredNews, makeMedia, makeNewsItem } from '../support/exampleNews';
import { disk, listKept, putFile } from '../support/fakeFileSystem';
import { EDITOR, renderScreen } from '../support/renderScreen';
import { runUploads } from '../support/runUploads';
import { press } from '../support/steps';

jest.mock('../../src/services/api/uploadService');
jest.mock('../../src/services/api/newsService');
jest.mock('../../src/services/device/media/mediaPicker', () => ({
    PICKER_SOURCES: ['library', 'camera'],
    findBlockedSources: async () => [],
    pickMedia: jest.fn(),
    takeInterruptedPick: async () => [],
}));
jest.mock('../../src/services/pictureCompression', () => ({
    compressPicture: async (file) => ({ kind: 'image', file }),
}));

let published;

const type = (label, text) =>
    act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(() => {
    jest.clearAllMocks();
    disk.clear();
    published = [];
    fetchNews.mockImplementation(async ({ scheduled }) => ({
        items: scheduled ? [] : published,
        nextCursor: null,
    }));
    fetchNewsItem.mockImplementation(async (id) => published.find((item) => item.id === id));
});

test('a member pulls the list, reads an item in Arabic, scrolls its gallery and shares it', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    renderScreen(NewsNavigator, { language: 'ar', stored: asStoredNews([]) });
    expect(await screen.findByText('لا توجد أخبار بعد')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'إضافة خبر' })).toBeNull();

    published = [makeNewsItem(1, { images: ['a', 'b'].map(makeMedia) })];
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await screen.findByLabelText('صورتان');
    await press(/^Item 1/, 'link');

    // A mirrored scroller starts at its far end, so 0 is the last picture.
    const gallery = await screen.findByTestId('news-gallery');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('الصورة 1 من 2');
    fireEvent.scroll(gallery, { nativeEvent: { contentOffset: { x: 0 } } });
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('الصورة 2 من 2');

    await press('مشاركة الرابط');
    expect(share.mock.lastCall[0].message).toMatch(/^Item 1\n.*\/app\/news\/item-1$/);
});

test('a draft waits offline, and uploads again what the server has dropped', async () => {
    const store = renderScreen(NewsNavigator, { account: EDITOR, stored: asStoredNews([]) });
    act(() => void store.dispatch(networkChanged(false)));
    runUploads(store);
    pickMedia.mockResolvedValue(['a', 'b'].map((name) => ({ file: putFile(name) })));
    await press('Add news');
    await press('Add pictures');
    await press('Choose from library');
    await type('Title', `${'x'.repeat(119)}😀`);
    await type('Body', 'Example text');
    expect(screen.getByText('120 / 120')).toBeOnTheScreen();
    await press('Move later');
    await press('Publish');
    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getAllByRole('radio', { name: /Waiting for a connection/ })).toHaveLength(2);

    uploadAttachment.mockImplementation(async ({ file }) =>
        makeMedia(`${file.name}${postNewsItem.mock.calls.length}`)
    );
    await act(async () =>
        [networkChanged(true), socketChanged('connected')].forEach(store.dispatch)
    );
    postNewsItem
        .mockRejectedValueOnce(new Failure({ code: 'invalid', reason: 'media_gone' }))
        .mockImplementationOnce(async (item) =>
            makeNewsItem(1, { ...item, images: ['b1', 'a1'].map(makeMedia) })
        );
    await press('Publish');
    expect(await screen.findByRole('link', { name: /^x+😀/ })).toBeOnTheScreen();

    const [[first], [second]] = postNewsItem.mock.calls;
    expect(second).toEqual({ ...first, imageUrls: ['/media/b1.jpg', '/media/a1.jpg'] });
    await waitFor(() => expect(listKept()).toEqual([]));
});

test('an edit builds on another editor’s changes and sends only its own, and deleting asks first', async () => {
    const item = makeNewsItem(1);
    published = [item];
    const store = renderScreen(NewsNavigator, { account: EDITOR, stored: asStoredNews(published) });
    await press(/^Item 1/, 'link');
    await press('Edit');
    await screen.findByLabelText('Body');
    await type('Body', 'Corrected text');

    const retitled = {
        ...makeNewsItem(1, { images: ['1', 'added'].map(makeMedia) }),
        title: 'Retitled by another editor',
        updatedAt: '2025-01-03T12:00:00.000Z',
    };
    await act(async () => store.dispatch(putNewsItem(retitled)));
    expect(screen.getByText(/was changed after you began/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(retitled.title);
    await press('Move later');
    patchNewsItem.mockImplementation(async (_, changes) => ({ ...retitled, ...changes }));
    await press('Save changes');
    expect(await screen.findByRole('heading', { name: retitled.title })).toBeOnTheScreen();
    const details = { captions: ['', ''], coverFocus: null };
    expect(patchNewsItem.mock.calls).toEqual([
        [
            item.id,
            {
                body: 'Corrected text',
                imageUrls: ['/media/added.jpg', '/media/1.jpg'],
                ...details,
                expected: { body: item.body, imageUrls: retitled.imageUrls, ...details },
            },
        ],
    ]);

    destroyNewsItem.mockResolvedValue();
    await press('Delete news item');
    expect(destroyNewsItem).not.toHaveBeenCalled();
    await press('Delete');
    await waitFor(() => expect(screen.getByText('No news yet')).toBeOnTheScreen());
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { listClashes } from '../../../common/edits';
import { NewsNavigator } from '../../src/navigation/tabStacks';
import * as server from '../../src/services/api/newsService';
import { loadEditedNews, putNewsItem } from '../../src/store/news/newsList';
import { selectNotice } from '../../src/store/noticeSlice';
import { Failure } from '../../src/utils/failures';
import { asStoredNews, makeMedia, makeNewsItem } from '../support/exampleNews';
import { createAwaited } from '../support/fakeForumSocket';
import { EDITOR, renderScreen } from '../support/renderScreen';
import { control, press, settle, type } from '../support/steps';

jest.mock('../../src/services/api/newsService');

const withPictures = (names, details) =>
    makeNewsItem(1, {
        images: [...names].map(makeMedia),
        captions: [...names].map(() => ''),
        coverFocus: null,
        ...details,
    });
const toUrls = (names) => withPictures(names).imageUrls;
const ITEM = withPictures('ab');

let published;

const open = (stored, items = [ITEM]) =>
    renderScreen(NewsNavigator, { account: EDITOR, stored: { ...asStoredNews(items), ...stored } });

const edit = async () => {
    await press(/^Item 1/, 'link');
    await press('Edit');
    await screen.findByLabelText('Body');
};

beforeEach(() => {
    published = ITEM;
    server.fetchNews.mockImplementation(async ({ scheduled }) => ({
        items: published && !scheduled ? [published] : [],
        nextCursor: null,
    }));
    server.fetchNewsItem.mockImplementation(async () => {
        if (!published) throw new Failure({ code: 'not_found' });
        return published;
    });
    server.patchNewsItem.mockImplementation(async (_, { expected, ...changes }) => {
        if (listClashes({ expected, ...changes }, published).length > 0) {
            throw new Failure({
                code: 'conflict',
                reason: 'changed_meanwhile',
                current: published,
            });
        }
        return (published = { ...published, ...changes });
    });
});

describe('after another editor adds a photo', () => {
    const addTheirs = (store) => {
        published = withPictures('abc', { updatedAt: '2025-01-03T12:00:00.000Z' });
        return settle(() => store.dispatch(putNewsItem(published)));
    };

    const expectRefusal = async () => {
        await press('Save changes');
        expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
        expect(screen.getByText(/^Another editor saved these pictures/)).toBeOnTheScreen();
        expect(published.imageUrls).toEqual(toUrls('abc'));
    };

    test('a new cover is refused once, and can be saved together with that photo', async () => {
        const store = open();
        await edit();
        await press('Move later');
        await addTheirs(store);
        await expectRefusal();

        await press('Keep their changes too');
        await press('Save changes');
        expect(published.imageUrls).toEqual(toUrls('bac'));
    });

    test('a stored draft that does not say what it began from is refused once too', async () => {
        const pictures = [...'ba'].map(makeMedia).map((media) => ({ key: media.url, media }));
        const { id, updatedAt } = ITEM;
        await addTheirs(open({ newsDrafts: { [`news:${id}`]: { id, updatedAt, pictures } } }));
        await edit();
        await expectRefusal();

        await press('Save changes');
        expect(published.imageUrls).toEqual(toUrls('ba'));
    });

    test('a caption is refused once, and then stays with its picture beside their captions', async () => {
        const store = open();
        await edit();
        await settle(() => type('Caption of picture 1', 'Mine'));
        const captions = ['', 'Theirs', 'New'];
        published = withPictures('abc', { captions, updatedAt: '2025-01-03T12:00:00.000Z' });
        await settle(() => store.dispatch(putNewsItem(published)));
        await expectRefusal();

        await press('Keep their changes too');
        await press('Save changes');
        expect(published.captions).toEqual(['Mine', 'Theirs', 'New']);
    });

    test('pictures that were moved and moved back replace nothing', async () => {
        const store = open();
        await edit();
        await press('Move later');
        await press('Move earlier');
        await settle(() => type('Body', 'Corrected'));
        await addTheirs(store);
        await press('Save changes');
        expect(published).toMatchObject({ body: 'Corrected', imageUrls: toUrls('abc') });
    });
});

test('a draft that is on its way shows as publishing, and its failure is announced', async () => {
    const [first, second] = [createAwaited(), createAwaited()];
    server.postNewsItem.mockClear().mockReturnValueOnce(first).mockReturnValueOnce(second);
    const store = open({
        drafts: { 'news:new': { value: { title: 'Slow', body: 'Text' } } },
        newsDrafts: { 'news:new': { id: 'slow', pictures: [{ key: 'a', media: makeMedia('a') }] } },
    });
    await press(/Drafts and scheduled/);
    const publishAndLeave = async () => {
        await press(/^Slow/);
        await press('Publish');
        await press('Back');
        await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
    };

    await publishAndLeave();
    await settle(() => first.reject(new Failure({ code: 'unreachable' })));
    expect(selectNotice(store.getState())).toMatch(/^That wasn’t saved.*Can’t reach the server/);

    await publishAndLeave();
    await press(/^Slow/);
    expect(await screen.findByText(/^Publishing…/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
    await press('Publish');
    await settle(() =>
        second.resolve(
            withPictures('a', { id: 'slow', title: 'Slow', body: 'Text', language: 'en' })
        )
    );
    await press('See all news');
    expect(await screen.findByRole('link', { name: /^Slow/ })).toBeOnTheScreen();
    expect(server.postNewsItem).toHaveBeenCalledTimes(2);
});

describe('what was written for an item that is deleted', () => {
    const drafts = {
        'news:item-1': { value: { body: 'Rewritten', expected: { body: ITEM.body } } },
        'news:new': { value: { title: 'Another draft' } },
    };

    test('is offered as a new draft, beside the one that there is', async () => {
        open({ drafts });
        published = null;
        const { props } = await waitFor(() => screen.UNSAFE_getByType(RefreshControl));
        await act(props.onRefresh);
        await press('Open as a new draft');
        expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Item 1');
        expect(screen.getByLabelText('Body')).toHaveDisplayValue('Rewritten');
        expect(control('Publish')).toBeEnabled();

        await press('Discard draft');
        await press('Discard');
        await press('See all news');
        await press(/Drafts and scheduled/);
        await press(/^Another draft/);
        expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Another draft');
        expect(
            screen.queryByText('Open as a new draft', { includeHiddenElements: true })
        ).toBeNull();
    });

    test('is offered too if the item was beyond the list, and is published once', async () => {
        const pictures = [{ key: 'own', kept: { id: 'own' }, media: makeMedia('c') }];
        const newsDrafts = { 'news:item-1': { id: ITEM.id, pictures } };
        const store = open({ drafts, newsDrafts }, []);
        published = null;
        await act(() => store.dispatch(loadEditedNews()));
        await press('Open as a new draft');
        expect(await screen.findByLabelText('Body')).toHaveDisplayValue('Rewritten');

        server.postNewsItem.mockReset().mockImplementation(async (sent) => {
            return (published = withPictures('c', sent));
        });
        await settle(() => type('Title', 'Again'));
        await press('Publish');
        expect(await screen.findByRole('link', { name: /^Again/ })).toBeOnTheScreen();
        expect(server.postNewsItem.mock.calls).toMatchObject([
            [{ title: 'Again', body: 'Rewritten', imageUrls: toUrls('c') }],
        ]);
        expect(screen.queryByText('Open as a new draft')).toBeNull();
    });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { getNow } from '../../../common/clock';
import { parseMarkdown, toPlainText } from '../../../common/markdown';
import DateTimeInput from '../../src/components/ui/inputs/DateTimeInput';
import { NewsNavigator } from '../../src/navigation/tabStacks';
import * as gatherings from '../../src/services/api/gatheringService';
import * as server from '../../src/services/api/newsService';
import { draftsChangedElsewhere, selectDraft } from '../../src/store/draftsSlice';
import { putNewsItem } from '../../src/store/news/newsList';
import { selectNotice, undoPressed } from '../../src/store/noticeSlice';
import { Failure } from '../../src/utils/failures';
import { breakLine, toggleBlock } from '../../src/utils/formatting/lines';
import { linkAddress, readLink, removeLink, setLink } from '../../src/utils/formatting/links';
import { toggleMark } from '../../src/utils/formatting/marks';
import { asStoredNews, makeMedia, makeNewsItem } from '../support/exampleNews';
import { EDITOR, renderScreen } from '../support/renderScreen';
import { control, press, settle, type } from '../support/steps';

jest.mock('../../src/services/api/newsService');
jest.mock('../../src/services/api/gatheringService');

// ‹ and › stand around the selection, and | is a caret.
const toBody = (shown) => {
    const marked = shown.replace('|', '‹›');
    const [start, end] = [marked.indexOf('‹'), marked.indexOf('›') - 1];
    return { text: marked.replace(/[‹›]/g, ''), start, end };
};
const show = ({ text, start, end }) =>
    `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`.replace('‹›', '|');

const listSpans = ({ spans, blocks }) => spans ?? blocks.flatMap(listSpans);
const readSpans = (text) => listSpans({ blocks: parseMarkdown(text) });

describe('the toolbar’s rules', () => {
    test.each([
        ['a‹ word ›b', 'a **‹word›** b', ['word']],
        [
            '‹one\n\n- two\n## three›',
            '**‹one**\n\n- **two**\n## **three›**',
            ['one', 'two', 'three'],
        ],
        ['قال ‹أهلًا،› ثم', 'قال **‹أهلًا،›** ثم', ['أهلًا،']],
        ['‹أهلًا،›كيف', '**‹أهلًا**،›كيف', ['أهلًا']],
        ['و‹«المنتدى»› هنا', 'و‹«**المنتدى»›** هنا', ['المنتدى»']],
        ['و‹[موقعنا](https://a.org)›', '**و‹[موقعنا](https://a.org)›**', ['و', 'موقعنا']],
        ['‹a **b** c›', '**‹a b c›**', ['a b c']],
        ['‹2 * 3›', '**‹2 \\* 3›**', ['2 * 3']],
        ['*one ‹two* three›', '*one* ***‹two* three›**', ['two', ' three']],
        ['‹a› 2*3*4', '**‹a›** 2\\*3\\*4', ['a']],
        ['**a ** ‹b›', '**a**  **‹b›**', ['a', 'b']],
        ['‹1.\ta›', '1.\t**‹a›**', ['a']],
        ['a wo|rd', 'a **wo|rd**', ['word']],
        ['a |', 'a **‹text›**', ['text']],
        ['a **typed |**', 'a **typed** |', ['typed']],
        ['**one ‹two› three**', '**one** ‹two› **three**', ['one', 'three']],
        ['‹**one**› two', '‹one› two', []],
        ['***‹both›***', '*‹both›*', []],
    ])('Bold makes %j into %j', (before, after, bold) => {
        const body = toggleMark(toBody(before), 'bold', 'text');
        expect(show(body)).toBe(after);
        const spans = readSpans(body.text).filter(({ isBold }) => isBold);
        expect(spans.map(({ text }) => text)).toEqual(bold);
    });

    test('bold and italic show no asterisk, however they overlap', () => {
        const words = 'one two, قال: «أهلًا» و(غدا)';
        const place = fc.nat(words.length + 6);
        const step = fc.tuple(place, place, fc.constantFrom('bold', 'italic'));
        const format = (text, [one, other, mark]) => {
            const [start, end] = [Math.min(one, other), Math.max(one, other)];
            const hasLetter = /\p{L}/u.test(text.slice(start, end));
            return hasLetter ? toggleMark({ text, start, end }, mark).text : text;
        };
        fc.assert(
            fc.property(fc.array(step), (steps) => {
                expect(toPlainText(steps.reduce(format, words), 'markdown')).toBe(words);
            }),
            { numRuns: 300, seed: 1 }
        );
    });

    test.each([
        ['heading', 'Ti|tle\ntext', '## Ti|tle\ntext'],
        ['heading', '## Ti|tle', 'Ti|tle'],
        ['bullets', '|', '- |'],
        ['bullets', '‹•\ta\n•\tb›', '- ‹a\n- b›'],
        ['bullets', '‹a\nb\n›after', '- ‹a\n- b\n\n›after'],
        ['numbers', '- ‹a\n\n- b›', '1. ‹a\n\n2. b›'],
        ['bullets', '- a\n- b|\n- c', '- a\n\nb|\n- c'],
        ['quote', 'said|\nafter', '> said|\n\nafter'],
    ])('%s makes %j into %j', (block, before, after) => {
        expect(show(toggleBlock(toBody(before), block))).toBe(after);
    });

    test.each([
        ['- a|', '- a\n- |'],
        ['9. a|\n\nb', '9. a\n10. |\n\nb'],
        ['- a\n- |', '- a\n\n|'],
        ['- a\n|', null],
        ['## a|', null],
        ['**Title|**\nb', '**Title**\n|\nb'],
        ['- *a|*', '- *a*\n- |'],
    ])('Enter in %j gives %j', (before, after) => {
        const body = breakLine(toBody(before), before.replace('|', '\n'));
        expect(body && show(body)).toBe(after);
    });

    test.each([
        [' example.org/a (b) ', 'https://example.org/a%20%28b%29'],
        ['\u200Fhttp://example.org', 'http://example.org'],
        ['Forum@example.org', 'mailto:forum@example.org'],
        ['javascript:alert(1)', undefined],
        ['our site', undefined],
    ])('the address %j leads to %j', (typed, address) => {
        expect(linkAddress(typed).value).toBe(address);
    });

    test.each([
        ['our si|te', 'site', 'our [x](https://a.org)|'],
        ['see |', '', 'see [x](https://a.org)|'],
        ['**‹our›** site', 'our', '**[x](https://a.org)|** site'],
        ['‹our **web› site**', 'our web', '[x](https://a.org)| **site**'],
    ])('a link in %j starts with the name %j', (before, name, after) => {
        expect(readLink(toBody(before)).name).toBe(name);
        expect(show(setLink(toBody(before), { name: 'x', address: 'https://a.org' }))).toBe(after);
    });

    test('a link takes any name, and can be read back and removed', () => {
        const link = { name: 'a [b] *c*', address: 'https://example.org/' };
        const body = setLink(toBody('Look!‹here ›now'), link);
        expect(readSpans(body.text)).toMatchObject([
            { text: 'Look!' },
            { text: link.name, href: link.address },
            { text: ' now' },
        ]);
        const inside = { ...body, start: 9, end: 9 };
        expect(readLink(inside)).toEqual({ ...link, isNew: false });
        expect(toPlainText(removeLink(inside).text, 'markdown')).toBe('Look!a [b] *c* now');
    });
});

let items;

const keep = (item) => {
    const images = item.imageUrls.map((url) => makeMedia(/(\w+)\.jpg/.exec(url)[1]));
    items = [{ ...item, images }, ...items.filter(({ id }) => id !== item.id)];
    return items[0];
};

beforeEach(() => {
    items = [];
    const find = (id) => items.find((item) => item.id === id);
    server.fetchNews.mockImplementation(async ({ scheduled = false }) => ({
        items: items.filter(({ publishAt }) => Boolean(publishAt) === scheduled),
        nextCursor: null,
    }));
    server.postNewsItem
        .mockReset()
        .mockImplementation(async (item) => find(item.id) ?? keep(makeNewsItem(9, item)));
    server.patchNewsItem
        .mockReset()
        .mockImplementation(async (id, { expected: _, ...edit }) => keep({ ...find(id), ...edit }));
});

const open = (stored) =>
    renderScreen(NewsNavigator, { account: EDITOR, stored: { ...asStoredNews(items), ...stored } });

const toDraft = (name, value, pictures = 'a') => ({
    drafts: { [name]: { value, changedAt: 1 } },
    newsDrafts: {
        [name]: {
            id: 'fresh',
            pictures: [...pictures].map((key) => ({ key, media: makeMedia(key) })),
        },
    },
});

const resume = async (title) => {
    await press(/Drafts and scheduled/);
    await press(title);
    await screen.findByLabelText('Body');
};

const write = (label, text) => settle(() => type(label, text));

const select = async (label, start, end) => {
    const field = screen.getByLabelText(label);
    await settle(() => fireEvent(field, 'focus'));
    const nativeEvent = { selection: { start, end } };
    await settle(() => fireEvent(field, 'selectionChange', { nativeEvent }));
};

test('an item is written in two languages, formatted, captioned, previewed and published once', async () => {
    const outing = { id: '00000000-0000-4000-8000-000000000001', title: 'Outing', photoCount: 30 };
    const startsAt = '2025-01-01T10:00:00.000Z';
    gatherings.fetchGatherings.mockResolvedValue({
        items: [{ ...outing, startsAt, endsAt: startsAt }],
        nextCursor: null,
    });
    const store = open(toDraft('news:new-1', { title: 'رحلة الربيع' }, 'abc'));
    await resume(/^رحلة الربيع/);
    await write('Body', 'أهلًا بكم');
    expect(control('Arabic', 'radio')).toBeChecked();
    expect(screen.getByLabelText('Body')).toHaveStyle({ textAlign: 'right' });

    await select('Body', 0, 6);
    await press('Bold');
    expect(screen.getByLabelText('Body')).toHaveDisplayValue('**أهلًا** بكم');
    expect(screen.getByLabelText('Body')).toHaveProp('selection', { start: 2, end: 7 });
    expect(control('Bold')).toBeSelected();

    await press('Add an English version');
    await write('Title in English', 'Spring hike');
    await press('Publish');
    expect(await screen.findByText(/^A version needs a title and a body/)).toBeOnTheScreen();
    await press('Remove the English version');
    await settle(() => store.dispatch(undoPressed()));
    await write('Body in English', 'Sign up');
    await select('Body in English', 5, 7);
    await press('Link');
    await write('Address', 'example.org');
    await press('Add link');

    await write('Caption of picture 3', 'x'.repeat(201));
    await press('Publish');
    expect(await screen.findByText('The caption of picture 3 is too long')).toBeOnTheScreen();
    await write('Caption of picture 3', 'At the top');
    const { onDragEnd } = screen.UNSAFE_getByProps({ customHandle: true }).props;
    await settle(() => onDragEnd({ fromIndex: 2, toIndex: 0 }));
    await press('Adjust the crop');
    await press('Move the frame up');
    await press(/Gathering’s album/);
    await press(/Outing/, 'radio');

    await press('Preview');
    expect(await screen.findAllByText('Spring hike')).toHaveLength(2);
    expect(screen.getByText('At the top')).toBeOnTheScreen();
    await settle(() => fireEvent.press(screen.getAllByRole('radio', { name: 'العربية' })[0]));
    expect(screen.getAllByText('أهلًا بكم')).toHaveLength(2);
    await press('Back');

    server.postNewsItem.mockImplementationOnce(async (item) => {
        keep(makeNewsItem(9, item));
        throw new Failure({ code: 'unreachable' });
    });
    await press('Publish');
    await press('Publish');
    await waitFor(() => expect(selectNotice(store.getState())).toBe('Published'));
    expect(server.patchNewsItem).not.toHaveBeenCalled();
    expect(items).toMatchObject([
        {
            language: 'ar',
            format: 'markdown',
            body: '**أهلًا** بكم',
            translation: { title: 'Spring hike', body: 'Sign [up](https://example.org)' },
            imageUrls: [...'cab'].map((name) => makeMedia(name).url),
            captions: ['At the top', '', ''],
            coverFocus: { x: 0.5, y: 0.469 },
            gatheringId: outing.id,
        },
    ]);
});

test('what another tab types shows in the form, and outlives typing here', async () => {
    const name = 'news:new-1';
    const store = open(toDraft(name, { title: 'Here' }));
    await resume(/^Here/);
    const elsewhere = { value: { title: 'There', body: 'Long' }, changedAt: 2 };
    await settle(() => store.dispatch(draftsChangedElsewhere({ [name]: elsewhere })));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('There');
    expect(store.getState().drafts[name]).toEqual(elsewhere);

    await write('Body', 'Longer');
    expect(selectDraft(store.getState(), name)).toMatchObject({ title: 'There', body: 'Longer' });
});

test('an item from before stays plain until it is formatted, and then reads the same', async () => {
    const body = '# 1 team\n- *not* a list\n1. Bring water';
    items = [makeNewsItem(1, { body, format: 'plain' })];
    const store = open();
    await press(/^Item 1/, 'link');
    await press('Edit');
    await write('Title', 'Corrected');
    await press('Save changes');
    expect(server.patchNewsItem).toHaveBeenLastCalledWith('item-1', {
        title: 'Corrected',
        expected: { title: 'Item 1' },
    });

    await press('Edit');
    await select('Body', body.indexOf('water'), body.length);
    await press('Bold');
    const translation = { title: 'عنوان', body: '# ١ *فريق*' };
    const saveElsewhere = (edit) =>
        settle(() => store.dispatch(putNewsItem(keep({ ...items[0], ...edit }))));
    const readTranslation = () => toPlainText(items[0].translation.body, items[0].format);
    await saveElsewhere({ language: 'en', translation });
    await press('Save changes');
    expect([items[0].format, readTranslation()]).toEqual(['markdown', translation.body]);
    expect(readSpans(items[0].body)).toMatchObject([
        { text: body.replace('water', ''), isBold: false, isItalic: false },
        { text: 'water', isBold: true },
    ]);

    // The other way round, and first without word of the other editor's save.
    await saveElsewhere({ format: 'plain', body, translation });
    await press('Edit');
    await write('Body in Arabic', '# ٢ *فريق*');
    server.patchNewsItem.mockRejectedValueOnce(new Failure({ code: 'conflict' }));
    await press('Save changes');
    expect(server.patchNewsItem.mock.lastCall[1]).toMatchObject({
        format: 'plain',
        expected: { format: 'plain' },
    });
    await saveElsewhere({ format: 'markdown', body: '**Theirs**' });
    await press('Save changes');
    expect([items[0].body, readTranslation()]).toEqual(['**Theirs**', '# ٢ *فريق*']);
});

test('an earlier release’s draft is listed beside a new one, comes back on Undo, and stays plain', async () => {
    const store = open(toDraft('news:new', { title: 'From before', body: '**as typed**' }, 'ab'));
    await press('Add news');
    await write('Title', 'Another');
    await press('Back');
    await press(/2 drafts/);
    await press(/^Delete the draft .From before/);
    expect(screen.queryByText('From before')).toBeNull();
    await settle(() => store.dispatch(undoPressed()));

    await press(/^From before/);
    await press('Publish');
    expect(items).toMatchObject([{ body: '**as typed**', format: 'plain', captions: ['', ''] }]);
    expect(await screen.findByRole('button', { name: /^Another/ })).toBeOnTheScreen();
    expect(screen.queryByText('From before')).toBeNull();
});

test('an item is scheduled, rescheduled and published now, but not for a time that has passed', async () => {
    const inHours = (hours) => new Date(getNow() + hours * 3_600_000).toISOString();
    const choose = (time) =>
        settle(() => screen.UNSAFE_getByType(DateTimeInput).props.onChange(time));
    const [first, second] = [inHours(2), inHours(48)];
    open(toDraft('news:new-1', { title: 'Later', body: 'Text' }));
    await resume(/^Later/);
    await press('Schedule for later', 'switch');
    await choose(inHours(-1));
    await press('Schedule');
    expect(await screen.findByText(/^That time has passed/)).toBeOnTheScreen();
    expect(items).toEqual([]);
    await choose(first);
    await press('Schedule');
    expect(items).toMatchObject([{ publishAt: first }]);

    await screen.findByText('Scheduled');
    await press(/^Later/);
    await choose(second);
    await press('Save changes');
    expect(items).toMatchObject([{ publishAt: second }]);

    await press(/^Actions for/);
    await press('Publish now');
    expect(items).toMatchObject([{ publishAt: null }]);
    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

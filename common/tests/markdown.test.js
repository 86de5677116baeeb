import fc from 'fast-check';

import { escapeMarkdown, getBlockText, parseMarkdown, toPlainText } from '../markdown.js';
import { pickVersion } from '../newsVersions.js';

const read = (body) => toPlainText(body, 'markdown');

test('parses headings, emphasis, lists, quotes and named links', () => {
    const body =
        '## Plan\nو**غدا** *at [ten](https://a.example/x)*\n\n3. one\n   - two\n\n> said\n> so';
    expect(parseMarkdown(body)).toMatchObject([
        { type: 'heading', level: 2, spans: [{ text: 'Plan' }] },
        {
            type: 'paragraph',
            spans: [
                { text: 'و', isBold: false },
                { text: 'غدا', isBold: true, isItalic: false },
                { text: ' ' },
                { text: 'at ', isItalic: true, href: null },
                { text: 'ten', isItalic: true, href: 'https://a.example/x' },
            ],
        },
        { type: 'list', blocks: [{ number: 3, blocks: [{}, { blocks: [{ number: null }] }] }] },
        { type: 'quote', blocks: [{ spans: [{ text: 'said\nso' }] }] },
    ]);
    expect(read(body)).toBe('Plan\nوغدا at ten\none\ntwo\nsaid\nso');
    expect(toPlainText(body, 'plain')).toBe(body);
});

test.each([
    '<b>bold</b> &amp; <script>alert(1)</script>',
    '![a cat](https://a.example/cat.png)',
    '[tap](javascript:alert(1)) [file](file:///a) [here](/news) [call](tel:123)',
    '`code` and a #tag',
    'A line\n---',
    '* * *',
    '2*3*4 and ٢*٣*٤',
    'https://a.example/_youth_forum_/ a.example/__init__ @_name_ ^_^ -_- ^_^',
])('%s stays text', (text) => {
    expect(parseMarkdown(text)).toEqual([
        { type: 'paragraph', spans: [{ text, isBold: false, isItalic: false, href: null }] },
    ]);
});

test.each([
    ['و**«نص»** هنا', '«نص»'],
    ['**الموعد:**غدا', 'الموعد:'],
    ['**word ** next', 'word '],
    ['(_word_), next', 'word'],
])('%s marks %s', (body, marked) => {
    const [{ spans }] = parseMarkdown(body);
    expect(spans.filter(({ isBold, isItalic }) => isBold || isItalic)).toMatchObject([
        { text: marked },
    ]);
});

test.each([
    ['3. March\n7. April', [3, 7]],
    ['1. a\n2. new\n2. b\n3. c', [1, 2, 3, 4]],
])('%j is numbered %j', (body, numbers) => {
    expect(parseMarkdown(body)[0].blocks.map(({ number }) => number)).toEqual(numbers);
});

test('a line with no mark ends a list or a quote, unless it is indented', () => {
    const blocks = parseMarkdown('- a\n  more\nThanks\n> said\nBye');
    expect(blocks.map(({ type }) => type)).toEqual(['list', 'paragraph', 'quote', 'paragraph']);
    expect(getBlockText(blocks[0])).toBe('a\nmore');
});

test.each(['*a ', '[', '[a](', '![', '> ', '- ', '1. ', '*_', '- a\n '])(
    'parses 5,000 characters of "%s"',
    (unit) => {
        expect(parseMarkdown(unit.repeat(5000).slice(0, 5000))).not.toEqual([]);
    }
);

test('escaped text reads as it did', () => {
    const marks = [...'*_[]()!\\#>-+.<&` \nاa1', '1. ', '](https://a.example)'];
    const toLines = (text) => text.match(/\S(.*\S)?/g) ?? [];
    fc.assert(
        fc.property(fc.array(fc.constantFrom(...marks), { maxLength: 30 }), (parts) => {
            const text = parts.join('');
            expect(toLines(read(escapeMarkdown(text)))).toEqual(toLines(text));
        }),
        { numRuns: 3000 }
    );
    const harmless = '#tag, 5-6 p.m. (free) at https://a.example/a_b';
    expect(escapeMarkdown(harmless)).toBe(harmless);
});

test('a reader gets their own language where the item has it', () => {
    const arabic = { language: 'ar', title: 'عنوان', body: 'نص' };
    const translation = { title: 'Title', body: 'Text' };
    expect(pickVersion({ ...arabic, translation }, 'ar')).toEqual(arabic);
    expect(pickVersion({ ...arabic, translation }, 'en')).toEqual({
        language: 'en',
        ...translation,
    });
    expect(pickVersion({ ...arabic, translation: null }, 'en')).toEqual(arabic);
});

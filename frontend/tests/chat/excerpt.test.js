import { excerptMatch, findOpening, squeezeBlankLines } from '../../src/utils/text/excerpt';

const words = (count) => Array(count).fill('word').join(' ');

test('a short text stays whole', () => {
    expect(excerptMatch('We meet at\nthe Town Hall', 'hall')).toBe('We meet at\nthe Town Hall');
});

test('a long text is cut at spaces around its first match', () => {
    const excerpt = excerptMatch(`${words(200)} مَرَّاكُش ${words(200)} مراكش`, 'مراكش');
    expect(excerpt).toMatch(/^… (word ){15,25}مَرَّاكُش( word){15,25} …$/);
});

test('a link is never cut', () => {
    const link = `https://example.org/${'a'.repeat(300)}`;
    expect(excerptMatch(`${link} hall ${link} more`, 'hall')).toBe(`${link} hall ${link} …`);
});

test.each([
    ['a screenful', words(170), null],
    ['eighteen lines', 'line\n'.repeat(18).trim(), null],
    ['many words', words(800), { opening: `${words(100)} …`, cutsWord: false }],
    ['many line breaks', `a${'\n'.repeat(3900)}b`, { opening: 'a …', cutsWord: false }],
    ['one endless word', '😀'.repeat(4000), { opening: `${'😀'.repeat(500)} …`, cutsWord: true }],
])('the opening of %s', (_, text, expected) => expect(findOpening(text)).toEqual(expected));

test('only long runs of blank lines are squeezed', () => {
    expect(squeezeBlankLines(`a\n\n b${' \r\n'.repeat(1000)}c`)).toBe('a\n\n b \r\n\n\n\nc');
});

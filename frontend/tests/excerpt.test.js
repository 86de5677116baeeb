import { excerptMatch } from '../src/utils/excerpt';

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

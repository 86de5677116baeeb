import { findMatches } from '../folding.js';
import { findTextDirection } from '../text.js';

test.each([
    ['نلتقي في آسفي غدا', 'اسفي', ['آسفي']],
    ['إلى مَرَّاكُشُ اليوم', 'مراكش', ['مَرَّاكُشُ']],
    ['جمـــيل', 'جميل', ['جمـــيل']],
    ['😀 Hall B, shall we', 'HALL', ['Hall', 'hall']],
    ['100% sure_thing', '%', ['%']],
    ['anything', '_', []],
    ['anything', 'ـ', []],
])('finds in %s the query %s', (text, query, found) => {
    expect(findMatches(text, query).map(({ start, end }) => text.slice(start, end))).toEqual(found);
});

test.each([
    ['نلتقي غدا في Hall B', 'rtl'],
    ['12:30 at قاعة', 'ltr'],
    ['😀 123', null],
    ['+20 100 123 4567', 'ltr'],
    ['29.5, -31.25', 'ltr'],
])('%s runs %s', (text, direction) => {
    expect(findTextDirection(text)).toBe(direction);
});

import { findStampPlace } from '../../src/utils/chat/stampPlace';

test.each([
    ['a short text', { type: 'text', text: 'See you' }, 'ltr', 'end'],
    ['Arabic in the English layout', { type: 'text', text: 'إلى اللقاء' }, 'ltr', 'start'],
    ['a text that ends in English', { type: 'text', text: 'أهلًا\nSee you' }, 'rtl', 'start'],
    ['an emoji, which has no direction', { type: 'text', text: '👍' }, 'rtl', 'end'],
    ['a folded text', { type: 'text', text: 'A line\n'.repeat(30) }, 'ltr', 'below'],
    ['a photo', { type: 'image', text: null }, 'ltr', 'over'],
    ['a photo with a caption', { type: 'image', text: 'The beach' }, 'ltr', 'end'],
    ['a video, whose controls it would cover', { type: 'video', text: null }, 'ltr', 'below'],
    ['a removed photo', { type: 'image', deletedAt: '2027-01-01T12:00:00Z' }, 'ltr', 'below'],
])('the time of %s', (_, row, layoutDirection, place) =>
    expect(findStampPlace(row, layoutDirection)).toBe(place)
);

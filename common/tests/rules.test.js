import { POLL_FIELDS, REGISTRATION_FIELDS, REMINDER_FIELDS } from '../fields.js';
import { findBrokenMediaLimit, MB } from '../limits.js';
import { checkFields, email, instant, newPassword, paragraphs, phone } from '../rules.js';

const { displayName } = REGISTRATION_FIELDS;

test.each([
    [email, 'Sara@Example.org ', 'sara@example.org'],
    [email, '\u200fsara@example.org\u200e', 'sara@example.org'],
    [phone, '٠٥٠ ١٢٣-٤٥٦٧', '0501234567'],
    [phone, '\u202a+212 (6) 12.34.56.78\u202c', '+212612345678'],
    [phone, '۰۵۰۱۲۳۴۵۶۷', '0501234567'],
    [newPassword, '  spaces  ', '  spaces  '],
    [displayName, ' two\nlines ', 'two lines'],
    [paragraphs({ max: 9 }), 'a\r\nb\n', 'a\nb'],
    [REMINDER_FIELDS.title, `${'a'.repeat(79)}😀`, `${'a'.repeat(79)}😀`],
    [instant, '2027-05-01T18:00+03:00', '2027-05-01T15:00:00.000Z'],
])('cleans input %#', (rule, input, value) => {
    expect(rule(input)).toEqual({ value });
});

test.each([
    [displayName, '   ', 'required'],
    [displayName, '\u200b\u200f\u3164', 'required'],
    [displayName, 'a', 'too_few_characters'],
    [displayName, 'a\0b', 'malformed'],
    [displayName, 'a\ud83d', 'malformed'],
    [displayName, ['ab'], 'malformed'],
    [REMINDER_FIELDS.title, `${'a'.repeat(80)}😀`, 'too_many_characters'],
    [REMINDER_FIELDS.timeZone, 'Mars/Olympus', 'malformed'],
    [email, 'a@example.org, b@example.org', 'email'],
    [phone, '05x1234567', 'phone'],
    [instant, '2027-02-31T10:00:00Z', 'malformed'],
    [instant, '2027-02-01 10:00', 'malformed'],
    [POLL_FIELDS.options, ['Yes', ' Yes'], 'repeated'],
    [POLL_FIELDS.options, ['Yes'], 'too_few_items'],
])('refuses input %#', (rule, input, code) => {
    expect(rule(input).problem.code).toBe(code);
});

test('drops fields that have no rule', () => {
    const input = { displayName: 'Example', role: 'editor' };
    expect(checkFields(REGISTRATION_FIELDS, input, { partial: true })).toEqual({
        values: { displayName: 'Example' },
    });
});

test('rounds a duration before holding it to its limit', () => {
    expect(findBrokenMediaLimit('video', { bytes: 50 * MB, seconds: 60.49 })).toBeNull();
    expect(findBrokenMediaLimit('video', { bytes: 1, seconds: 60.5 }).code).toBe('too_long');
    expect(findBrokenMediaLimit('file', { bytes: 20 * MB + 1 }).maxMb).toBe(20);
});

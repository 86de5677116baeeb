import fs from 'node:fs';
import path from 'node:path';

import i18n from '../src/locales/i18n';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const SOURCE = path.join(__dirname, '../src');

const flatten = (texts, prefix = '') =>
    Object.entries(texts).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
    );

/** For each key, its plural forms and the values that it shows. */
const describeKeys = (texts) => {
    const keys = {};
    for (const [fullKey, text] of flatten(texts)) {
        const entry = (keys[fullKey.replace(PLURAL, '')] ??= { forms: [], values: new Set() });
        entry.forms.push(...(PLURAL.exec(fullKey)?.slice(1) ?? []));
        for (const [, name] of text.matchAll(/{{(\w+)/g)) entry.values.add(name);
    }
    return keys;
};

const VISITOR_KEYS = describeKeys(i18n.getResourceBundle('en', 'translation'));
require('../src/locales/memberTexts');
const [ar, en] = ['ar', 'en'].map((language) => i18n.getResourceBundle(language, 'translation'));
const KEYS = { ar: describeKeys(ar), en: describeKeys(en) };

test('both languages have the same keys, with the same values in them', () => {
    const valuesByKey = (keys) =>
        Object.fromEntries(
            Object.entries(keys).map(([key, { values }]) => [key, [...values].sort()])
        );
    expect(valuesByKey(KEYS.ar)).toEqual(valuesByKey(KEYS.en));
});

test.each(['ar', 'en'])('every counted text has all the plural forms of %s', (language) => {
    const wanted = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const incomplete = Object.keys(KEYS.en)
        .filter((key) => KEYS.en[key].forms.length + KEYS.ar[key].forms.length > 0)
        .filter((key) => wanted.some((form) => !KEYS[language][key].forms.includes(form)));
    expect(incomplete).toEqual([]);
});

test('no Arabic text was left in English', () => {
    const untranslated = flatten(ar).filter(
        ([, text]) =>
            /[a-z]{4}/i.test(text.replace(/{{.*?}}/g, '')) && !/[\u0600-\u06ff]/.test(text)
    );
    expect(untranslated).toEqual([['more.languages.en', 'English']]);
});

test('every key that the source asks for by name exists', () => {
    const asked = fs
        .readdirSync(SOURCE, { recursive: true })
        .filter((file) => file.endsWith('.js'))
        .flatMap((file) => [
            ...fs.readFileSync(path.join(SOURCE, file), 'utf8').matchAll(/\bt\('([\w.]+)'/g),
        ])
        .map(([, key]) => key);
    expect(asked.length).toBeGreaterThan(0);
    expect(asked.filter((key) => !KEYS.en[key])).toEqual([]);
});

/** The source of `file`, and of all that it leads to on the web but `memberApp`. */
const readVisitorCode = (file, sources = new Map()) => {
    if (!file || sources.has(file)) return sources;
    sources.set(file, fs.readFileSync(file, 'utf8'));
    for (const [, name] of sources.get(file).matchAll(/'(\.\.?\/[\w./]+)'/g)) {
        if (name.endsWith('/memberApp')) continue;
        const stem = path.resolve(path.dirname(file), name);
        readVisitorCode([`${stem}.web.js`, `${stem}.js`].find(fs.existsSync), sources);
    }
    return sources;
};

test('what a visitor loads asks for none of the texts that come with the members’ code', () => {
    const sources = readVisitorCode(path.join(SOURCE, 'App.js'));
    const asked = [...sources.values()]
        .flatMap((source) => source.match(/(?<=')\w+\.[\w.]+(?=')/g) ?? [])
        .filter((key) => KEYS.en[key]);
    expect(asked).toContain('auth.tagline');
    expect(asked.filter((key) => !VISITOR_KEYS[key])).toEqual([]);
});

// A mention is "@" and a name in the text, with the member's id beside the text.

// Not inside an email address. Arabic joins "and" to the next word, so its letters may come before.
const TYPED = /(?:^|[^A-Za-z0-9@])@((?:[^\s@][^@\n]{0,39})?)$/;
const WORD_GOES_ON = /^[\p{L}\p{N}]/u;

/** Where `people` are named in `text`, as `{ start, end, person }`. The longest name wins. */
export const findMentions = (text, people) =>
    [...text.matchAll(/@/g)].flatMap(({ index: start }) => {
        const named = people
            .map((person) => ({ start, end: start + 1 + person.displayName.length, person }))
            .filter(({ person }) => text.startsWith(person.displayName, start + 1))
            .filter(({ end }) => !WORD_GOES_ON.test(text.slice(end)));
        const longest = Math.max(...named.map(({ end }) => end));
        return named.filter(({ end }) => end === longest);
    });

export const keepNamed = (text, people) => {
    const mentions = findMentions(text, people);
    return people.filter((person) => mentions.some((mention) => mention.person === person));
};

/** The mention that is being typed at the `caret`, as `{ start, end, query }`, or null. */
export const findTypedMention = (text, caret) => {
    const before = text.slice(0, caret);
    const typed = TYPED.exec(before);
    return typed && { start: before.lastIndexOf('@'), end: before.length, query: typed[1] };
};

/** The text with a `typed` mention completed, and the caret's place after it. */
export const completeMention = (text, typed, { displayName }) => {
    const before = `${text.slice(0, typed.start)}@${displayName} `;
    return { text: before + text.slice(typed.end).replace(/^ /, ''), caret: before.length };
};

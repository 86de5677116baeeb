/** What Copy text takes from a message, or null. */
export const getWordsToCopy = ({ text, poll }) =>
    text ?? (poll ? [poll.question, ...poll.options.map(({ label }) => label)].join('\n') : null);

/** The words of several messages, each under its sender's name if more than one member wrote. */
export const joinWords = (rows, getName) => {
    const worded = rows.filter(getWordsToCopy);
    const needsNames = new Set(worded.map(({ senderId }) => senderId)).size > 1;
    return worded
        .map((row) => (needsNames ? `${getName(row)}:\n` : '') + getWordsToCopy(row))
        .join('\n\n');
};

export default {
    hint: 'Search the news',
    noMatchesHelp: 'Try another word, in Arabic or English.',
};

export default {
    hint: 'ابحث في الأخبار',
    noMatchesHelp: 'جرّب كلمة أخرى، بالعربية أو بالإنجليزية.',
};

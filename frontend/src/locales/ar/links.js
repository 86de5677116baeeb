export default {
    discuss: 'ناقش في الدردشة',
    waitsForEdit: 'أُضيف الرابط إلى مسودتك، وسيظهر بعد انتهائك من التعديل.',
    news: { unread: 'خبر', unavailable: 'هذا الخبر غير متاح' },
    gathering: { unread: 'لقاء', unavailable: 'هذا اللقاء غير متاح' },
    separator: '، ',
};

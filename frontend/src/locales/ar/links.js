export default {
    discuss: 'ناقش في الدردشة',
    waitsForEdit: 'أُضيف الرابط إلى مسودتك، وسيظهر بعد انتهائك من التعديل.',
    news: { kind: 'خبر', unavailable: 'هذا الخبر غير متاح' },
    gathering: { kind: 'لقاء', unavailable: 'هذا اللقاء غير متاح' },
    notLoaded: 'لم يُحمَّل بعد',
};

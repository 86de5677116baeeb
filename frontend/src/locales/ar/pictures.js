export default {
    add: 'إضافة صور',
    fromLibrary: 'الاختيار من المعرض',
    fromCamera: { image: 'التقاط صورة', video: 'تصوير فيديو' },
    someLeftOut: 'المتاح {{limit}} فقط، لذا لم يُضَف الباقي.',
    viewer: 'عارض الصور',
    position: 'الصورة {{number}} من {{total}}',
    previous: 'الصورة السابقة',
    next: 'الصورة التالية',
    download: 'تنزيل',
    saveOrShare: 'حفظ أو مشاركة',
    linkFailed: 'لا يوجد على هذا الجهاز تطبيق يفتح هذا الرابط.',
    refresh: 'تحديث',
};

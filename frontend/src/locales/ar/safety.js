export default {
    reportMessage: 'الإبلاغ عن هذه الرسالة',
    reportHelp: 'سيراجعها محرّرو المنتدى، ولن يعرف المرسل من أبلغ عنها.',
    reason: 'السبب',
    reasons: {
        harassment: 'تنمّر أو مضايقة',
        inappropriate: 'محتوى غير لائق',
        spam: 'رسائل مزعجة أو احتيال',
        personal_data: 'نشر معلومات شخصية',
        other: 'سبب آخر',
    },
    chooseReason: 'اختر سببًا.',
    note: 'تفاصيل إضافية (اختياري)',
    sendReport: 'إرسال البلاغ',
    reportSent: 'شكرًا لك. وصل بلاغك إلى المحرّرين.',

    blocked: 'حظرت {{name}}',
    unblocked: 'أُلغي الحظر',
    unblock: 'إلغاء الحظر',
    unblockMember: 'إلغاء حظر {{name}}',
    noBlocks: 'لم تحظر أحدًا',
    noBlocksHelp: 'لحظر عضو، اضغط مطوّلًا على إحدى رسائله في الدردشة.',

    noReports: 'لا بلاغات مفتوحة',
    noReportsHelp: 'تظهر هنا الرسائل التي يبلّغ عنها الأعضاء.',
    reportedBy: 'بلاغ من {{name}} · {{when}}',
    reportedAt: 'وقت البلاغ: {{when}}',
    alreadyRemoved: 'حُذفت هذه الرسالة من الدردشة، ولا يرى هذه النسخة إلا المحرّرون.',
    remove: {
        label: 'حذف الرسالة',
        question: 'هل تريد حذف هذه الرسالة؟',
        effect: 'ستُمحى عند الجميع، وتُغلق كل البلاغات المتعلقة بها.',
    },
    dismiss: {
        label: 'تجاهل',
        question: 'هل تريد تجاهل هذا البلاغ؟',
        effect: 'سيُحذف البلاغ ونسخة الرسالة المرفقة به، وتبقى الدردشة كما هي.',
    },
};

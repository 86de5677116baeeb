// Oldest first. `album` is a place in GATHERINGS, and an item with `inDays` is scheduled.
export const NEWS = [
    {
        title: 'Example: the reading circle is back',
        body: 'Every other Tuesday we meet in the park with one book and a flask of tea.\n\nThis item, like everything in this forum, is an example.',
        scenes: ['park sunset'],
    },
    {
        title: 'مثال: أمسية الحي الثقافية',
        body: 'اجتمع أهل الحي في الساحة لأمسية من الشعر والموسيقى أعدّها شباب المنتدى.\n\nهذا الخبر مثال، ككل ما في هذا المنتدى التجريبي.',
        scenes: ['town night', 'town sunset'],
    },
    {
        language: 'ar',
        format: 'markdown',
        title: 'مثال: غرسنا مئة شجرة في الحديقة',
        body: 'شارك المتطوعون صباح السبت في غرس **مئة شجرة** وسقيها.\n\n## ما الخطوة التالية؟\n\n1. يرعى كل فريق ركنه حتى الصيف\n2. نعدّ الأشجار التي نمت في الخريف\n\nهذا الخبر مثال.',
        translation: {
            title: 'Example: we planted a hundred trees in the park',
            body: 'On Saturday morning volunteers planted and watered **a hundred trees**.\n\n## What comes next?\n\n1. Each team looks after its corner until summer\n2. In autumn we count the trees that took root\n\nThis item is an example.',
        },
        scenes: ['park morning', 'park noon', 'park sunset'],
        captions: ['الحديقة قبل وصول المتطوعين', 'استراحة الظهيرة', 'بعد سقي آخر شجرة'],
        album: 1,
    },
    {
        language: 'en',
        format: 'markdown',
        title: 'Example: a morning’s work cleared the beach',
        body: 'Volunteers filled **sixty bags** before noon, then stayed for a swim.\n\n## Next time, bring\n\n- Gloves and a hat\n- Water, in a bottle that you *keep*\n\n> Leave the beach as you would like to find it.\n\nThis item is an example, and so is [this link](https://example.org/volunteer).',
        translation: {
            title: 'مثال: نظّفنا الشاطئ في صباح واحد',
            body: 'ملأ المتطوعون **ستين كيسًا** قبل الظهر، ثم بقوا للسباحة.\n\n## أحضر معك في المرة القادمة\n\n- قفازين وقبعة\n- ماءً في قارورة *تحتفظ بها*\n\n> اترك الشاطئ كما تحب أن تجده.\n\nهذا الخبر مثال، وكذلك [هذا الرابط](https://example.org/volunteer).',
        },
        scenes: ['beach morning', 'beach noon', 'beach sunset', 'town noon'],
        captions: ['The beach as we arrived', 'Clean by noon', 'The last swim', 'The way home'],
    },
    {
        language: 'en',
        title: 'Example: the spring fair needs helpers',
        body: 'This example is scheduled, so only editors can see it until its time.',
        translation: {
            title: 'مثال: مهرجان الربيع يحتاج إلى متطوعين',
            body: 'هذا المثال مجدول، فلا يراه إلا المحررون حتى يحين موعده.',
        },
        scenes: ['town noon'],
        inDays: 2,
    },
];

export const GATHERINGS = [
    {
        inDays: -11,
        title: 'Example: debate evening',
        topic: 'Should the town centre be free of cars?',
        placeName: 'Example square',
        scenes: ['town sunset', 'town night', 'town noon'],
    },
    {
        inDays: -4,
        title: 'مثال: نزهة التعارف',
        topic: 'نرحّب بالأعضاء الجدد',
        placeName: 'حديقة المثال',
        scenes: ['park noon', 'park morning', 'park sunset', 'beach sunset', 'beach noon'],
    },
    {
        inDays: 3,
        title: 'Example: planning the spring fair',
        topic: 'Stalls, music and who brings what',
        placeName: 'Example youth centre, Hall B',
        scenes: [],
    },
];

export const MINUTES = 'محضر اجتماع (مثال)\nMinutes of a meeting (example)\n';

// Oldest first.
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
        title: 'مثال: غرسنا مئة شجرة في الحديقة',
        body: 'شارك المتطوعون صباح السبت في غرس الأشجار وسقيها، وتعهّد كل فريق برعاية ركنه حتى الصيف.\n\nهذا الخبر مثال.',
        scenes: ['park morning', 'park noon', 'park sunset'],
    },
    {
        title: 'Example: a morning’s work cleared the beach',
        body: 'Volunteers filled sixty bags before noon, then stayed for a swim. Thank you to everyone who came.\n\nThis item is an example. A link looks like this: https://example.org/volunteer',
        scenes: ['beach morning', 'beach noon', 'beach sunset', 'town noon'],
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

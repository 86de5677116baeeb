import { LANGUAGE_DIRECTIONS } from '../../common/vocabulary.js';

const TEXTS = {
    'reset-password': {
        ar: {
            subject: 'إعادة تعيين كلمة المرور',
            lead: 'وصلنا طلب لإعادة تعيين كلمة مرور حسابك في منتدى الشباب. افتح هذا الرابط لاختيار كلمة مرور جديدة:',
            note: 'الرابط صالح لمدة ساعة ولمرة واحدة فقط. إن لم تطلب ذلك فتجاهل هذه الرسالة، وستبقى كلمة مرورك كما هي.',
        },
        en: {
            subject: 'Reset your password',
            lead: 'We were asked to reset the password of your Youth Forum account. Open this link to choose a new one:',
            note: 'The link works once, within an hour. If you did not ask for it, ignore this mail: your password stays as it is.',
        },
    },
    'confirm-email': {
        ar: {
            subject: 'تأكيد بريدك الإلكتروني الجديد',
            lead: 'افتح هذا الرابط لاعتماد هذا البريد الإلكتروني لحسابك في منتدى الشباب:',
            note: 'الرابط صالح لمدة 24 ساعة ولمرة واحدة فقط. إن لم تطلب ذلك فتجاهل هذه الرسالة، ولن يتغير شيء.',
        },
        en: {
            subject: 'Confirm your new email',
            lead: 'Open this link to use this address for your Youth Forum account:',
            note: 'The link works once, within 24 hours. If you did not ask for it, ignore this mail and nothing will change.',
        },
    },
};

/**
 * A mail that carries a link, in one language or, for 'system', in both. It holds nothing that a
 * member typed, so nobody can use it to send words of their own to a stranger.
 */
export const composeLinkMail = (purpose, language, link) => {
    const languages = language === 'system' ? Object.keys(LANGUAGE_DIRECTIONS) : [language];
    const parts = languages.map((code) => ({ code, ...TEXTS[purpose][code] }));
    const toHtml = ({ code, lead, note }) =>
        `<div lang="${code}" dir="${LANGUAGE_DIRECTIONS[code]}"><p>${lead}</p>` +
        `<p><a dir="ltr" href="${link}">${link}</a></p><p>${note}</p></div>`;
    return {
        subject: parts.map(({ subject }) => subject).join(' | '),
        text: parts.map(({ lead, note }) => `${lead}\n\n${link}\n\n${note}\n`).join('\n\n'),
        html: parts.map(toHtml).join('<hr>'),
    };
};

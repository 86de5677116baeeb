import escapeHtml from 'escape-html';

import { LANGUAGE_DIRECTIONS } from '../../common/vocabulary.js';

const USUAL_NAMES = { ar: 'منتدى الشباب', en: 'Youth Forum' };
const LOCALES = { ar: 'ar-u-nu-latn', en: 'en-GB' };

const LINK_TEXTS = {
    'reset-password': {
        ar: {
            subject: 'إعادة تعيين كلمة المرور',
            lead: (forum) =>
                `وصلنا طلب لإعادة تعيين كلمة مرور حسابك في ${forum}. افتح هذا الرابط لاختيار كلمة مرور جديدة:`,
            note: 'الرابط صالح لمدة ساعة ولمرة واحدة فقط. إن لم تطلب ذلك فتجاهل هذه الرسالة، وستبقى كلمة مرورك كما هي.',
        },
        en: {
            subject: 'Reset your password',
            lead: (forum) =>
                `We were asked to reset the password of your ${forum} account. Open this link to choose a new one:`,
            note: 'The link works once, within an hour. If you did not ask for it, ignore this mail: your password stays as it is.',
        },
    },
    'confirm-email': {
        ar: {
            subject: 'تأكيد بريدك الإلكتروني الجديد',
            lead: (forum) => `افتح هذا الرابط لاعتماد هذا البريد الإلكتروني لحسابك في ${forum}:`,
            note: 'الرابط صالح لمدة 24 ساعة ولمرة واحدة فقط. إن لم تطلب ذلك فتجاهل هذه الرسالة، ولن يتغير شيء.',
        },
        en: {
            subject: 'Confirm your new email',
            lead: (forum) => `Open this link to use this address for your ${forum} account:`,
            note: 'The link works once, within 24 hours. If you did not ask for it, ignore this mail and nothing will change.',
        },
    },
};

// The quotation marks are not ASCII, so a subject is always encoded whole, and a title that looks
// like an encoded word stays as it was typed.
const GATHERING_TEXTS = {
    ar: {
        moved: (title) => `تغيّر موعد أو مكان لقاء «${title}»`,
        cancelled: (title) => `أُلغي لقاء «${title}»`,
        facts: (when, where) => [`الموعد: ${when}`, `المكان: ${where}`],
        wasPlanned: (when) => [`كان موعده: ${when}`],
        note: (forum) =>
            `وصلتك هذه الرسالة لأن لديك تذكيرًا بهذا اللقاء في ${forum}. إن أضفته إلى تقويمك فعدّله هناك أيضًا.`,
    },
    en: {
        moved: (title) => `“${title}” has a new time or place`,
        cancelled: (title) => `“${title}” is cancelled`,
        facts: (when, where) => [`When: ${when}`, `Where: ${where}`],
        wasPlanned: (when) => [`It was planned for ${when}`],
        note: (forum) =>
            `You got this mail because you have a reminder for this gathering in ${forum}. If you added it to your calendar, change it there too.`,
    },
};

/** In the reader's language or, for 'system', in both. `write` gives `{ subject, lines, note }`. */
const compose = (link, { language, forumName }, write) => {
    const languages = language === 'system' ? Object.keys(LANGUAGE_DIRECTIONS) : [language];
    const parts = languages.map((code) => ({
        code,
        ...write(code, forumName ?? USUAL_NAMES[code]),
    }));
    const toParagraph = (text) => `<p>${escapeHtml(text)}</p>`;
    const toHtml = ({ code, lines, note }) =>
        `<div lang="${code}" dir="${LANGUAGE_DIRECTIONS[code]}">${lines.map(toParagraph).join('')}` +
        `<p><a dir="ltr" href="${link}">${link}</a></p>${toParagraph(note)}</div>`;
    return {
        subject: parts.map(({ subject }) => subject).join(' | '),
        text: parts
            .map(({ lines, note }) => `${[...lines, link, note].join('\n\n')}\n`)
            .join('\n\n'),
        html: parts.map(toHtml).join('<hr>'),
    };
};

/** It holds nothing that its asker typed, so nobody can send words of their own to a stranger. */
export const composeLinkMail = ({ purpose, url }, reader) =>
    compose(url, reader, (code, forum) => {
        const { subject, lead, note } = LINK_TEXTS[purpose][code];
        return { subject, lines: [lead(forum)], note };
    });

const describeTime = (time, code, timeZone) =>
    new Date(time).toLocaleString(LOCALES[code], {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        year: 'numeric',
        hour: '2-digit',
        minute: '2-digit',
        hourCycle: 'h23',
        timeZone,
        timeZoneName: 'shortGeneric',
    });

/** Tells that a gathering has moved or is cancelled, with its start in the reader's `timeZone`. */
export const composeGatheringMail = ({ title, startsAt, placeName, cancelled }, link, reader) =>
    compose(link, reader, (code, forum) => {
        const texts = GATHERING_TEXTS[code];
        const when = describeTime(startsAt, code, reader.timeZone);
        const subject = cancelled ? texts.cancelled(title) : texts.moved(title);
        const details = cancelled ? texts.wasPlanned(when) : texts.facts(when, placeName);
        return { subject, lines: [subject, ...details], note: texts.note(forum) };
    });

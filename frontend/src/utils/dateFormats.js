import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';

import { getNow } from '../../../common/clock';

const LOCALES = { ar, en: enGB };
const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

export const createDateFormats = (t, language) => {
    const pattern = (when, text) => format(when, text, { locale: LOCALES[language] });
    const time = (when) => pattern(when, 'HH:mm');
    const date = (when) => pattern(when, 'd MMMM yyyy');
    const day = (when) => {
        const nearDay = NEAR_DAYS[differenceInCalendarDays(when, getNow())];
        if (nearDay) return t(nearDay);
        return isSameYear(when, getNow()) ? pattern(when, 'EEEE d MMMM') : date(when);
    };
    const dayAndTime = (when) => t('common.dayAndTime', { day: day(when), time: time(when) });
    return { pattern, time, date, day, dayAndTime };
};

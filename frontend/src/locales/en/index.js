import attachments from './attachments';
import auth from './auth';
import chat from './chat';
import common from './common';
import failures from './failures';
import gatherings from './gatherings';
import more from './more';
import news from './news';
import pictures from './pictures';
import problems from './problems';
import reminders from './reminders';
import safety from './safety';

export default {
    attachments,
    auth,
    chat,
    common,
    failures,
    gatherings,
    more,
    news,
    pictures,
    problems,
    reminders,
    safety,
};

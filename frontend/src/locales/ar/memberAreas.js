import attachments from './attachments';
import chat from './chat';
import gatherings from './gatherings';
import more from './more';
import news from './news';
import reminders from './reminders';
import safety from './safety';

export default {
    attachments,
    chat,
    gatherings,
    more,
    news,
    reminders,
    safety,
};

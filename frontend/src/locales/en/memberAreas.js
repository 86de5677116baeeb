import attachments from './attachments';
import chat from './chat';
import gatherings from './gatherings';
import joining from './joining';
import links from './links';
import more from './more';
import news from './news';
import newsEditor from './newsEditor';
import newsSearch from './newsSearch';
import notifications from './notifications';
import reminders from './reminders';
import safety from './safety';

export default {
    attachments,
    chat,
    gatherings,
    links,
    joining,
    more,
    news,
    newsEditor,
    newsSearch,
    notifications,
    reminders,
    safety,
};

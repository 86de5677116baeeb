import { api } from './memberCalls';
import { fetchChangedList } from './pages';

export const fetchReminders = (known, onFirstOfMany) =>
    fetchChangedList('/reminders', known, onFirstOfMany);

/** The server names a gathering's reminder: the title may have changed while this was unsent. */
export const putReminder = ({ id, title, ...reminder }) =>
    api.put(`/reminders/${id}`, reminder.gatheringId ? reminder : { title, ...reminder });

export const destroyReminder = (id) => api.delete(`/reminders/${id}`);

import { api } from './memberCalls';
import { fetchChangedList } from './pages';

export const fetchReminders = (known, onFirstOfMany) =>
    fetchChangedList('/reminders', known, onFirstOfMany);
export const putReminder = ({ id, ...reminder }) => api.put(`/reminders/${id}`, reminder);
export const destroyReminder = (id) => api.delete(`/reminders/${id}`);

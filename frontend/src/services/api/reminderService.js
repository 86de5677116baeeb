import { api } from './memberCalls';
import { fetchPages } from './pages';

export const fetchReminders = async () => (await fetchPages('/reminders')).items;
export const putReminder = ({ id, ...reminder }) => api.put(`/reminders/${id}`, reminder);
export const destroyReminder = (id) => api.delete(`/reminders/${id}`);

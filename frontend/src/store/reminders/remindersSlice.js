export const selectUnsentReminderCount = () => 0;

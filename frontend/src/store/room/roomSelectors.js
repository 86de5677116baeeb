export const selectUnreadCount = () => 0;
export const selectUnsentCount = () => 0;

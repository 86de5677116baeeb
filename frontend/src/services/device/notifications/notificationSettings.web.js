// A page cannot open the browser's settings.
export const openNotificationSettings = null;
export const openAlarmSettings = null;

export const mayDelayAlarms = () => false;

import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

const ANDROID_14 = 34;

export const openNotificationSettings = () => openSettings();

/** From Android 14, alarms may come late until the member allows exact ones. No module can tell. */
export const mayDelayAlarms = () => Platform.OS === 'android' && Platform.Version >= ANDROID_14;

export const openAlarmSettings = () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig.android.package}`,
    });

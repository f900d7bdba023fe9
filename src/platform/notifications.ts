import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../services/notifications';

const CHANNEL_ID = 'reminders';

/** No foreground handler is set, so a reminder appears only while the app is not open. */
export const phoneNotifications: Notifications = {
  async scheduleReminder({ id, title, body, date }) {
    // Android shows its permission prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Time-lapse reminders',
        importance: AndroidImportance.HIGH,
      });
    }
    const { granted } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    if (granted) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    }
    return granted;
  },
  cancelReminder: cancelScheduledNotificationAsync,
};

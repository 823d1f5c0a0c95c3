import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceLanguage } from '@/lib/i18n/device-language';
import { tabTexts } from '@/locales/tabs';
import type { Device } from './device';
import { phonePermission } from './phone-permission';

const dataOf = (notification: Notifications.Notification) => notification.request.content.data ?? {};

/** Android asks for the permission only once a channel exists. */
async function prepareChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('calls', {
    name: tabTexts[deviceLanguage()]('Calls'),
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 800, 400, 800, 400, 800],
  });
}

/** With no notification handler set, a push that arrives while the app is open shows no banner over its own sheet. */
export const phonePush: Device['push'] = {
  ...phonePermission('push', Notifications.getPermissionsAsync, async () => {
    await prepareChannel();
    return Notifications.requestPermissionsAsync();
  }),
  async token() {
    const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId ?? Constants.easConfig?.projectId;
    if (!projectId) return null;
    await prepareChannel();
    return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
  },
  // Android gives up its push token by asking Firebase to delete it.
  stopsOffline: Platform.OS !== 'android',
  onArrival(listener) {
    const subscription = Notifications.addNotificationReceivedListener((push) => listener(dataOf(push)));
    return () => subscription.remove();
  },
  onTap(listener) {
    function report({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(dataOf(notification));
    }
    const startedBy = Notifications.getLastNotificationResponse();
    if (startedBy) report(startedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};

/** The server stops them too, once it hears of the sign-out. */
export const stopPushes = () =>
  Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { ReminderScheduler } from "@/platform/reminderScheduler";

/** Android shows the channel's name in its settings, in every language. */
const CHANNEL = { id: "bloom", name: "Bloom" };

/** Local notifications only: nothing here asks for a push token. */
export function createPhoneReminders(): ReminderScheduler {
  // Without a handler, a reminder that falls due while the app is open is lost.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, fireAt, title, body) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL.id,
        },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL.id, {
          name: CHANNEL.name,
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      return isAllowed(await Notifications.requestPermissionsAsync());
    },

    hasPermission: async () =>
      isAllowed(await Notifications.getPermissionsAsync()),
  };
}

/** On Android, `granted` stays true when notifications are switched off. */
function isAllowed({ status }: Notifications.NotificationPermissionsStatus) {
  return status === "granted";
}

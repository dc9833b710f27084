import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPhoneReminders } from "@/platform/phoneReminders";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const reminders = createPhoneReminders();

test("a reminder is scheduled under its id for a fixed instant", async () => {
  await reminders.schedule("id", 1234, "Title", "Body");
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "id",
    content: { title: "Title", body: "Body" },
    trigger: { type: "date", date: 1234, channelId: "bloom" },
  });
});

test("Android has a neutrally named channel by the time of the prompt", async () => {
  let channelsAtPrompt = null;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([, { name }]) => name,
    );
    return { status: "granted" };
  });
  expect(await reminders.requestPermission()).toBe(true);
  expect(channelsAtPrompt).toEqual(Platform.OS === "android" ? ["Bloom"] : []);
});

test("notifications switched off in the phone's settings count as denied", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: true,
  });
  expect(await reminders.hasPermission()).toBe(false);
});

test("a reminder is cancelled by its id", async () => {
  await reminders.cancel("id");
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    "id",
  );
});

test("cancelling all also removes a reminder that is showing", async () => {
  await reminders.cancelAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

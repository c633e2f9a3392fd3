import { type GiftBox, giftBoxSchema } from "@copita/validators/gift";
import type { PushAlert } from "@copita/validators/push";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { type Access, toAccess } from "./access";

const CHANNEL_ID = "gifts";

export interface Notifier {
  checkAccess(): Promise<Access>;
  askForAccess(): Promise<Access>;
  /** Does nothing without access. */
  show(alert: PushAlert): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that stops it. */
  onTap(handler: (box: GiftBox) => void): () => void;
}

export function createPhoneNotifier(): Notifier {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent one.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { checkAccess, askForAccess, show, onTap };
}

async function checkAccess(): Promise<Access> {
  return toAccess(await Notifications.getPermissionsAsync());
}

async function askForAccess(): Promise<Access> {
  // Android asks only on behalf of an app that has a channel.
  await createChannel();
  return toAccess(await Notifications.requestPermissionsAsync());
}

async function show({ title, body, box }: PushAlert): Promise<void> {
  if ((await checkAccess()) !== "granted") return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { box } },
    // A trigger with only a channel fires at once, on iOS too.
    trigger: { channelId: CHANNEL_ID },
  });
}

function onTap(handler: (box: GiftBox) => void): () => void {
  function report({ notification }: Notifications.NotificationResponse): void {
    // Or the next member to sign in would be told of it again.
    Notifications.clearLastNotificationResponse();
    handler(
      giftBoxSchema
        .catch("waiting")
        .parse(notification.request.content.data?.box),
    );
  }

  const launch = Notifications.getLastNotificationResponse();
  if (launch) report(launch);
  const subscription =
    Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Gifts",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

import * as Notifications from "expo-notifications";
import { createPhoneNotifier } from "@/lib/device/notifier";

jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const system = jest.mocked(Notifications);
const ALERT = { title: "Mateo accepted", body: "Thanks.", box: "sent" };
const TAP = {
  notification: { request: { content: { data: { box: "sent" } } } },
};

afterEach(() => jest.resetAllMocks());

test("an alert is raised on the Gifts channel, with the box that it opens", async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: true });

  await createPhoneNotifier().show(ALERT);

  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: ALERT.title, body: ALERT.body, data: { box: "sent" } },
    trigger: { channelId: "gifts" },
  });
});

test("nothing is raised without permission", async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false });

  await createPhoneNotifier().show(ALERT);

  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("a tap while the app runs is reported", () => {
  const handler = jest.fn();
  createPhoneNotifier().onTap(handler);
  const [listener] =
    system.addNotificationResponseReceivedListener.mock.lastCall;

  listener(TAP);

  expect(handler).toHaveBeenCalledWith("sent");
});

test("the tap that started the app is reported once", () => {
  let lastTap = TAP;
  system.getLastNotificationResponse.mockImplementation(() => lastTap);
  system.clearLastNotificationResponse.mockImplementation(
    () => (lastTap = null),
  );
  const handler = jest.fn();

  createPhoneNotifier().onTap(handler);
  createPhoneNotifier().onTap(handler);

  expect(handler.mock.calls).toEqual([["sent"]]);
});

import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { createPhone } from "../support/phone";
import { setUpServer } from "../support/server";

const server = setUpServer();

async function open(path: string) {
  const member = await server.addMember();
  return { member, ...(await openApp(server, { member, path })) };
}

describe("Scan", () => {
  test("asks to check a number whose last digit is wrong", async () => {
    await open("/scan");

    await tap("Type barcode");
    await type("Barcode number", "012345678904");
    await tap("Find bottle");

    expect(await screen.findByText(/Check the number/)).toBeOnTheScreen();
  });

  test("advises more light when little of a label was read", async () => {
    const { photos } = await open("/scan");
    photos.offer("blurred.jpg");

    await tap("Choose photo");

    expect(await screen.findByText(/find more light/)).toBeOnTheScreen();
  });

  test("shows why an upload failed, and does not call it no match", async () => {
    const { files } = await open("/scan");
    files.offer("broken.jpg", "not a photo");

    await tap("Choose photo");

    expect(
      await screen.findByText(/We can't read that photo/),
    ).toBeOnTheScreen();
    expect(screen.queryByText("No match")).toBeNull();
  });

  test("can be cancelled while a photo never comes back", async () => {
    const phone = createPhone(server);
    phone.device.photos.offer("label.jpg");
    phone.device.photos.shrink = () => new Promise(() => {});
    await openApp(server, {
      member: await server.addMember(),
      path: "/scan",
      phone,
    });
    await tap("Take photo");

    await tap("Cancel");

    expect(screen.queryByText("Finding your bottle…")).not.toBeOnTheScreen();
  });

  test("says that the phone is offline", async () => {
    const { setOnline } = await open("/scan");

    await setOnline(false);

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });
});

describe("Suggest new spirit", () => {
  async function suggest(abv: string) {
    await type("Name", "Glen Test 2021");
    await tap("Whisky", "radio");
    await type("ABV (%)", abv);
    await tap("Send suggestion");
  }

  test("reads a strength with a decimal comma", async () => {
    await open("/suggest");

    await suggest("46,3");

    expect(await screen.findAllByText(/46\.3%/)).not.toHaveLength(0);
  });

  test("puts an error under an impossible strength", async () => {
    await open("/suggest");

    await suggest("463");

    expect(
      await screen.findByText("Enter a strength from 1 to 96%."),
    ).toBeOnTheScreen();
  });

  test("hints at a bottle with a similar name", async () => {
    await server.fixture("addSpirit", { name: "Glen Test 2019" });
    await open("/suggest");

    await type("Name", "Glen Test 2021");

    expect(await screen.findByText("Glen Test 2019")).toBeOnTheScreen();
  });

  test("keeps the photo of the scan that led to it", async () => {
    const { photos, member } = await open("/scan");
    photos.offer("unknown-bottle.jpg");
    await tap("Take photo");
    await tap("Suggest new spirit");

    await suggest("40");

    await waitFor(async () => {
      const { items } = await member.call("GET", "/suggestions");
      expect(items).toMatchObject([
        { photoUrl: expect.stringContaining("/media/") },
      ]);
    });
  });

  test("asks before typed text is left behind", async () => {
    await open("/suggest");
    await type("Name", "Glen Test 2021");

    await tap("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

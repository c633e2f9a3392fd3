import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";
import { phoneFiles } from "@/lib/device/files";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function takePhoto() {
  const folder = new Directory(Paths.cache, "Camera");
  folder.create({ idempotent: true });
  const file = new File(folder, "photo.jpg");
  file.write("pixels");
  return { uri: file.uri, name: "photo.jpg", type: "image/jpeg" };
}

afterEach(() => jest.clearAllMocks());

test("a kept file outlives the cache", async () => {
  const photo = takePhoto();
  const kept = await phoneFiles.keep(photo);

  new File(photo.uri).delete();

  expect(await new File(phoneFiles.findKept(kept).uri).text()).toBe("pixels");
});

test("a kept file is found after the app's folders have moved", async () => {
  const kept = await phoneFiles.keep(takePhoto());
  const formerUri = `file:///before-update/kept/${Paths.basename(kept.uri)}`;

  expect(phoneFiles.findKept({ ...kept, uri: formerUri })).toEqual(kept);
});

test("the share sheet gets a file that holds the text", async () => {
  await phoneFiles.share({ name: "cellar.csv", type: "text/csv", text: "a,b" });

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toBe("a,b");
});

describe("an account that leaves takes with it", () => {
  test("its kept files", async () => {
    const kept = await phoneFiles.keep(takePhoto());

    phoneFiles.discardAll();

    expect(phoneFiles.findKept(kept)).toBeNull();
  });

  test("the pictures that the camera took", () => {
    const photo = takePhoto();

    phoneFiles.discardAll();

    expect(new File(photo.uri).exists).toBe(false);
  });

  test("the photos that came from the server", () => {
    phoneFiles.discardAll();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});

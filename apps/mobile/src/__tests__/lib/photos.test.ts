import { ImageManipulator } from "expo-image-manipulator";
import { phonePhotos } from "@/lib/device/photos";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

/** What is asked of the library to shrink a picture of this size, in order. */
async function stepsToShrink(width: number, height: number) {
  const steps = [];
  const image = {
    async saveAsync() {
      steps.push("save");
      return { uri: "file:///small.jpg" };
    },
    release: () => steps.push("release"),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize: (size) => steps.push(size),
    renderAsync: async () => image,
    release: () => steps.push("release"),
  });
  await phonePhotos.shrink({ uri: "file:///large.heic", width, height });
  return steps;
}

test("a tall picture is limited by its height", async () => {
  expect(await stepsToShrink(3000, 4000)).toContainEqual({ height: 1600 });
});

test("a wide picture is limited by its width", async () => {
  expect(await stepsToShrink(4000, 3000)).toContainEqual({ width: 1600 });
});

test("a picture of unknown size is saved without resizing", async () => {
  const [first] = await stepsToShrink(0, 0);

  expect(first).toBe("save");
});

test("the bitmaps are released only once the file is saved", async () => {
  expect(await stepsToShrink(800, 600)).toEqual(["save", "release", "release"]);
});

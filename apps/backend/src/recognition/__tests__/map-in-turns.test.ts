import { expect, test } from "vitest";
import { mapInTurns } from "../matching/map-in-turns";

function blockFor(milliseconds: number) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, milliseconds);
}

test("other work gets a turn between slow items", async () => {
  const done: string[] = [];
  setImmediate(() => done.push("other"));

  await mapInTurns(["first", "second"], (item) => {
    blockFor(10);
    done.push(item);
  });

  expect(done).toEqual(["first", "other", "second"]);
});

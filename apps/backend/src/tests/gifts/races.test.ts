import { expect } from "vitest";
import { queuedBehind } from "../support/lock-queue";
import { offer, test } from "./two-members";

test("a bottle cannot be finished at the moment when it is offered", async ({
  api,
  giver,
  recipient,
  bottle,
}) => {
  const [, finishing] = await queuedBehind(api.db, "cellarItems", [
    () => offer(giver, recipient, bottle),
    () => giver.patch(`/cellar/${bottle.id}`, { state: "finished" }),
  ]);

  expect(finishing.body.reason).toBe("bottle_reserved");
});

test("one bottle offered to two members at once makes one pending gift", async ({
  giver,
  recipient,
  member,
  bottle,
}) => {
  const replies = await Promise.all([
    offer(giver, recipient, bottle),
    offer(giver, member, bottle),
  ]);

  expect(replies.map(({ body }) => body.state ?? body.reason).sort()).toEqual([
    "bottle_reserved",
    "pending",
  ]);
});

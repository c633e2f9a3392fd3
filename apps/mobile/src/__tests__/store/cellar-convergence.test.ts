import fc from "fast-check";
import { selectCellarItems } from "@/store/cellar/selectors";
import {
  addBottle,
  removeFromCellar,
  editBottle,
  logPour,
  refreshCellar,
  undoPour,
} from "@/store/cellar/thunks";
import { sendQueuedWrites } from "@/store/offline-queue/thunks";
import { createPhone } from "../support/phone";
import { setUpServer } from "../support/server";
import { setUpUnreliableNetwork } from "../support/unreliable-network";

const server = setUpServer();
const network = setUpUnreliableNetwork(server);

const BOTTLE_STEPS = {
  pour: (item, n) => logPour(item, n),
  smallPour: (item) => logPour(item, 40),
  undo: (item, n) =>
    item.pours[0] && undoPour(item, item.pours[n % item.pours.length].id),
  open: (item) => editBottle(item, { state: "open" }),
  finish: (item) => editBottle(item, { state: "finished" }),
  level: (item, n) => editBottle(item, { remainingMl: n % item.bottleMl }),
  resize: (item, n) => editBottle(item, { bottleMl: 400 + n }),
  note: (item, n) => editBottle(item, { note: `Note ${n}` }),
  delete: (item) => removeFromCellar(item),
};
const OTHER_STEPS = ["add", "sync", "restart", "offline", "online"];

const steps = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(BOTTLE_STEPS), ...OTHER_STEPS),
    n: fc.integer({ min: 1, max: 600 }),
    waitsForNetwork: fc.boolean(),
  }),
  { minLength: 20, maxLength: 40 },
);
const fates = fc.array(fc.constantFrom("arrives", "dropped", "replyLost"), {
  minLength: 20,
  maxLength: 40,
});

/** The server sets `addedAt` by its own clock. */
function comparable(items) {
  return Object.fromEntries(
    items.map(({ addedAt, ...item }) => [item.id, item]),
  );
}

async function play(plannedSteps, plannedFates) {
  const member = await server.addMember();
  const spirit = await server.fixture("addSpirit");
  const phone = createPhone(network);
  let store = await phone.start(member);
  const items = () => selectCellarItems(store.getState());

  const networkSteps = {
    sync: () => store.dispatch(refreshCellar()).catch(() => {}),
    send: () => store.dispatch(sendQueuedWrites()),
    offline: () => phone.setOnline(false),
    online: () => phone.setOnline(true),
    async restart() {
      phone.kill();
      store = await phone.start();
    },
  };

  async function expectNoVisibleChange(step) {
    const before = comparable(items());
    await step();
    expect(comparable(items())).toEqual(before);
  }

  network.fates = [...plannedFates];
  for (const { name, n, waitsForNetwork } of plannedSteps) {
    const item = items()[n % items().length];
    if (name in networkSteps) await expectNoVisibleChange(networkSteps[name]);
    else if (name === "add" || !item)
      await store.dispatch(addBottle(spirit, "collection"));
    else await store.dispatch(BOTTLE_STEPS[name](item, n) ?? logPour(item, n));

    if (waitsForNetwork) await expectNoVisibleChange(networkSteps.send);
  }

  network.fates = [];
  await phone.setOnline(true);
  while (store.getState().queue.waiting.length > 0)
    await expectNoVisibleChange(networkSteps.send);
  phone.kill();
  await network.idle();

  const onServer = await member.call("GET", "/cellar");
  expect(comparable(onServer.items)).toEqual(comparable(items()));
}

test("through dropped requests, lost replies and restarts, the server ends with exactly what the member saw", () =>
  fc.assert(fc.asyncProperty(steps, fates, play), {
    seed: 4,
    numRuns: 25,
    endOnFailure: true,
  }));

import { createPhone } from "@/__tests__/support/phone";
import { setUpServer } from "@/__tests__/support/server";
import { readActivityPosition } from "@/store/nearby/activity-position";
import { countingStarted, selectIsActivityCounted } from "@/store/nearby/slice";
import {
  startCountingActivity,
  stopCountingActivity,
} from "@/store/nearby/thunks";
import { sendQueuedWrites } from "@/store/offline-queue/thunks";
import { createTestLocator } from "../../../../../dev/stand-ins/phone/location";

const server = setUpServer();

async function startPhone(locator = {}) {
  const member = await server.addMember();
  const location = createTestLocator({ access: "granted", ...locator });
  const store = await createPhone(server, { location }).start(member);
  return { ...store, member, location };
}

test("no position is read before the member agrees, even with permission", async () => {
  const { dispatch } = await startPhone();

  expect(await dispatch(readActivityPosition())).toEqual({});
});

test("the position is rounded before it leaves the phone", async () => {
  const { dispatch } = await startPhone({
    readPosition: async () => ({ lat: 55.95206, lng: -3.19648 }),
  });

  await dispatch(startCountingActivity());

  expect(await dispatch(readActivityPosition())).toEqual({
    lat: 55.95,
    lng: -3.2,
  });
});

test("counting stays off if the member refuses location", async () => {
  const { dispatch, getState } = await startPhone({ access: "denied" });

  await dispatch(startCountingActivity());

  expect(selectIsActivityCounted(getState())).toBe(false);
});

test("a scan does not ask again for a permission that has lapsed", async () => {
  const { dispatch, location } = await startPhone({ access: "askable" });
  dispatch(countingStarted());

  expect(await dispatch(readActivityPosition())).toEqual({});
  expect(await location.checkAccess()).toBe("askable");
});

test.each([
  ["fails", () => Promise.reject(new Error("Off"))],
  ["never answers", () => new Promise(() => {})],
])(
  "a scan goes on without a position when location %s",
  async (_, readPosition) => {
    const { dispatch } = await startPhone({ readPosition });
    dispatch(countingStarted());

    expect(await dispatch(readActivityPosition())).toEqual({});
  },
);

test("turning counting off erases the positions that the server holds", async () => {
  const { dispatch, member } = await startPhone();
  const { id: spiritId } = await server.fixture("addSpirit");
  await server.fixture("addSighting", {
    userId: member.id,
    spiritId,
    lat: 1,
    lng: 1,
  });

  await dispatch(stopCountingActivity());
  await dispatch(sendQueuedWrites());

  expect(await server.fixture("listSightings")).toEqual([]);
});

import { waitFor } from "@testing-library/react-native";
import { spiritPageApi } from "@/lib/api/spirit-page";
import { sendQueuedWrites } from "@/store/offline-queue/thunks";
import { BLANK_CONTENT } from "@/store/reviews/content";
import { chooseReviewPhoto, discardUnusedPhotos } from "@/store/reviews/photos";
import { selectDrafts, selectMyReviews } from "@/store/reviews/selectors";
import {
  deleteReview,
  postReview,
  refreshOwnReviews,
  saveDraft,
} from "@/store/reviews/thunks";
import {
  MOST_PAGES_KEPT,
  selectViewedSpirits,
} from "@/store/viewed-spirits/slice";
import { createPhone } from "../support/phone";
import { setUpServer } from "../support/server";

const server = setUpServer();
const content = { ...BLANK_CONTENT, rating: 4, nose: "Bonfire" };

let member, phone, store, spirit;
beforeEach(async () => {
  member = await server.addMember();
  spirit = await server.fixture("addSpirit");
  phone = createPhone(server);
  store = await phone.start(member);
});

function choosePhoto(name: string) {
  phone.device.photos.offer(name);
  return store.dispatch(chooseReviewPhoto());
}

test("the member's reviews are there after a restart with no network", async () => {
  await server.fixture("addReview", { userId: member.id, nose: "Bonfire" });
  await store.dispatch(refreshOwnReviews());
  await phone.setOnline(false);

  await phone.stop();
  const restarted = await phone.start();

  expect(selectMyReviews(restarted.getState())).toMatchObject([{ content }]);
});

test("a draft is never sent", async () => {
  await store.dispatch(saveDraft(spirit, content));

  await store.dispatch(sendQueuedWrites());

  expect((await member.call("GET", "/me/reviews")).items).toEqual([]);
});

test("a refused review becomes a draft again", async () => {
  const pending = await server.fixture("addSpirit", { status: "pending" });

  await store.dispatch(postReview(pending, content));
  await store.dispatch(sendQueuedWrites());

  expect(selectDrafts(store.getState())).toMatchObject([{ content }]);
  expect(selectMyReviews(store.getState())).toEqual([]);
});

test("a review that is posted and deleted offline leaves nothing", async () => {
  await phone.setOnline(false);
  await store.dispatch(postReview(spirit, content));
  await store.dispatch(deleteReview(spirit));

  await phone.setOnline(true);
  await store.dispatch(refreshOwnReviews());

  expect(selectMyReviews(store.getState())).toEqual([]);
});

test("only photos that neither a draft nor the queue needs are discarded", async () => {
  await phone.setOnline(false);
  const drafted = await choosePhoto("drafted.jpg");
  const queued = await choosePhoto("queued.jpg");
  const dropped = await choosePhoto("dropped.jpg");
  await store.dispatch(
    postReview(spirit, { ...content, photo: { file: queued } }),
  );
  await store.dispatch(
    saveDraft(spirit, { ...content, photo: { file: drafted } }),
  );

  await store.dispatch(discardUnusedPhotos());

  expect(
    [drafted, queued, dropped].filter(phone.device.files.findKept),
  ).toEqual([drafted, queued]);
});

test("the page viewed longest ago makes room for a new one", async () => {
  const view = ({ id }) =>
    store.dispatch(spiritPageApi.endpoints.spiritPage.initiate(id));
  await view(spirit);

  for (let count = 0; count < MOST_PAGES_KEPT; count++)
    await view(await server.fixture("addSpirit"));

  const keptIds = selectViewedSpirits(store.getState()).map(({ id }) => id);
  expect(keptIds).toHaveLength(MOST_PAGES_KEPT);
  expect(keptIds).not.toContain(spirit.id);
});

test("a review follows its spirit when the page shows that it was merged", async () => {
  const { spiritId } = await server.fixture("addReview", { userId: member.id });
  await store.dispatch(refreshOwnReviews());
  const moderator = await server.addMember({ role: "moderator" });
  await moderator.call("POST", `/moderation/spirits/${spiritId}/merge`, {
    survivorId: spirit.id,
  });

  await store.dispatch(spiritPageApi.endpoints.spiritPage.initiate(spiritId));

  await waitFor(() =>
    expect(selectMyReviews(store.getState())).toMatchObject([
      { spirit: { id: spirit.id } },
    ]),
  );
});

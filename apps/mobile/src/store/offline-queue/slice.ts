import {
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { ServerRequest } from "@/lib/api/client";
import type { LocalFile } from "@/lib/device/files";

export interface QueuedWrite {
  id: string;
  /** What the member reads while it waits, such as "Pour 40 ml of Glen Test". */
  label: string;
  /** Must be safe to send twice, since a reply can be lost. */
  request: Pick<ServerRequest, "method" | "url" | "body">;
  /** Uploaded first. Its URL joins the body as `photoUrl`. */
  photo?: LocalFile;
  /** What the write does, for its feature to show before the server has answered. */
  change: UnknownAction;
}

export interface RefusedWrite {
  write: QueuedWrite;
  message: string;
}

interface QueueState {
  waiting: QueuedWrite[];
  refused: RefusedWrite[];
}

const initialState: QueueState = { waiting: [], refused: [] };

function remove(state: QueueState, { id }: QueuedWrite): void {
  state.waiting = state.waiting.filter((write) => write.id !== id);
  state.refused = state.refused.filter(({ write }) => write.id !== id);
}

export const queueSlice = createSlice({
  name: "queue",
  initialState,
  reducers: {
    /** A new write, or a refused one that gets another try. */
    writeQueued(state, { payload }: PayloadAction<QueuedWrite>) {
      remove(state, payload);
      state.waiting.push(payload);
    },
    writeAccepted(
      state,
      { payload }: PayloadAction<{ write: QueuedWrite; reply: unknown }>,
    ) {
      remove(state, payload.write);
    },
    writeRefused(state, { payload }: PayloadAction<RefusedWrite>) {
      remove(state, payload.write);
      state.refused.push(payload);
    },
    writeDismissed(state, { payload }: PayloadAction<{ write: QueuedWrite }>) {
      remove(state, payload.write);
    },
  },
  selectors: {
    selectWaitingWrites: ({ waiting }) => waiting,
    selectRefusedWrites: ({ refused }) => refused,
  },
});

export const { writeQueued, writeAccepted, writeRefused, writeDismissed } =
  queueSlice.actions;
export const { selectWaitingWrites, selectRefusedWrites } =
  queueSlice.selectors;

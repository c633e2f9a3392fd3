import {
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { ServerRequest } from "@/lib/api/client";
import type { LocalFile } from "@/lib/device/files";

export interface QueuedWrite {
  id: string;
  /** What the member reads while it waits, such as "Pour of 40 ml from Glen Test". */
  label: string;
  /** Must be safe to send twice, since a reply can be lost. */
  request: Pick<ServerRequest, "method" | "url" | "body">;
  /** Uploaded first. Its URL joins the body as `photoUrl`. */
  photo?: LocalFile;
  /** What the write does, for its feature to show before the server has answered. */
  change: UnknownAction;
}

interface RefusedWrite {
  write: QueuedWrite;
  message: string;
}

interface QueueState {
  waiting: QueuedWrite[];
  refused: RefusedWrite[];
}

const initialState: QueueState = { waiting: [], refused: [] };

export const queueSlice = createSlice({
  name: "queue",
  initialState,
  reducers: {
    writeQueued(state, { payload }: PayloadAction<QueuedWrite>) {
      state.waiting.push(payload);
    },
    writeAccepted(
      state,
      { payload }: PayloadAction<{ write: QueuedWrite; reply: unknown }>,
    ) {
      state.waiting = state.waiting.filter(({ id }) => id !== payload.write.id);
    },
    writeRefused(state, { payload }: PayloadAction<RefusedWrite>) {
      state.waiting = state.waiting.filter(({ id }) => id !== payload.write.id);
      state.refused.push(payload);
    },
  },
  selectors: { selectWaitingWrites: ({ waiting }) => waiting },
});

export const { writeQueued, writeAccepted, writeRefused } = queueSlice.actions;
export const { selectWaitingWrites } = queueSlice.selectors;

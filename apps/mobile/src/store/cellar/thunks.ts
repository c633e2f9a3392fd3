import { DEFAULT_POUR_ML } from "@copita/common/bottle";
import { defaultBottleMl, formatVolume } from "@copita/common/volume";
import type {
  CellarChanges,
  CellarItem,
  NewCellarItem,
  NewPour,
  Pour,
} from "@copita/validators/cellar";
import type { SpiritSummary } from "@copita/validators/spirit";
import { randomUUID } from "expo-crypto";
import { toFailure } from "@/lib/api/failure";
import { selectUser } from "@/store/account/slice";
import { loadBetweenWrites, queueWrite } from "@/store/offline-queue/thunks";
import { selectUnit } from "@/store/settings";
import type { AppThunk } from "@/store/types";
import {
  bottleAdded,
  bottleDeleted,
  bottleEdited,
  pourLogged,
  pourUndone,
} from "./changes";
import { cellarLoaded, cellarLoadFailed } from "./slice";

const UNTOUCHED = {
  state: "sealed",
  pourMl: DEFAULT_POUR_ML,
  pours: [],
  source: "self",
  giftId: null,
  isReserved: false,
  price: null,
  purchaseDate: null,
  shelf: null,
  note: null,
} satisfies Partial<CellarItem>;

export function refreshCellar(): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(loadBetweenWrites("/cellar", cellarLoaded));
    } catch (error) {
      dispatch(cellarLoadFailed(toFailure(error)));
      throw error;
    }
  };
}

export function addBottle(
  spirit: SpiritSummary,
  list: CellarItem["list"],
  bottleMl?: number | null,
): AppThunk<CellarItem> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user) throw new Error("Only a member has a cellar");

    const body: NewCellarItem = {
      id: randomUUID(),
      spiritId: spirit.id,
      list,
      bottleMl: bottleMl ?? defaultBottleMl(user.country),
    };
    const item: CellarItem = {
      ...UNTOUCHED,
      ...body,
      spirit,
      userId: user.id,
      remainingMl: body.bottleMl,
      addedAt: new Date().toISOString(),
    };
    await dispatch(
      queueWrite({
        label: `Add ${spirit.name} to your ${list}`,
        request: { method: "POST", url: "/cellar", body },
        change: bottleAdded(item),
      }),
    );
    return item;
  };
}

/** Takes only the fields that the member changed, so that another phone's edits to the rest stay. */
export function editBottle(
  { id, spirit }: CellarItem,
  changes: CellarChanges,
): AppThunk {
  return queueWrite({
    label: describeEdit(spirit.name, changes),
    request: { method: "PATCH", url: `/cellar/${id}`, body: changes },
    change: bottleEdited({ id, changes }),
  });
}

function describeEdit(name: string, changes: CellarChanges): string {
  if (changes.list) return `Move ${name} to your ${changes.list}`;
  if (changes.state) return `Mark ${name} ${changes.state}`;
  if (changes.remainingMl !== undefined) return `Set the level of ${name}`;
  return `Edit the details of ${name}`;
}

export function removeFromCellar({ id, spirit, list }: CellarItem): AppThunk {
  return queueWrite({
    label: `Delete ${spirit.name} from your ${list}`,
    request: { method: "DELETE", url: `/cellar/${id}` },
    change: bottleDeleted({ id }),
  });
}

export function logPour(
  { id, spirit }: CellarItem,
  ml: number,
): AppThunk<Pour> {
  return async (dispatch, getState) => {
    const pour = { id: randomUUID(), ml, pouredAt: new Date().toISOString() };
    const body: NewPour = { ...pour, cellarItemId: id };
    await dispatch(
      queueWrite({
        label: `Pour ${formatVolume(ml, selectUnit(getState()))} of ${spirit.name}`,
        request: { method: "POST", url: "/cellar/pours", body },
        change: pourLogged({ id, pour }),
      }),
    );
    return pour;
  };
}

export function undoPour({ id, spirit }: CellarItem, pourId: string): AppThunk {
  return queueWrite({
    label: `Undo a pour of ${spirit.name}`,
    request: { method: "DELETE", url: `/cellar/${id}/pours/${pourId}` },
    change: pourUndone({ id, pourId }),
  });
}

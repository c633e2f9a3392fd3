import type { Cocktail, PantryChange } from "@copita/validators/cocktail";
import type { List } from "@copita/validators/page";
import {
  createAction,
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { cocktailsEndpoint } from "@/lib/api/cocktails";
import { writeAccepted } from "@/store/offline-queue/slice";

interface CocktailsState {
  /** Null until the first download. */
  recipes: Cocktail[] | null;
  /** As the server last told it. Waiting changes are not in here. */
  confirmedPantry: string[];
}

const initialState: CocktailsState = { recipes: null, confirmedPantry: [] };

export const pantryChanged = createAction<PantryChange>(
  "cocktails/pantryChanged",
);

export function pantryAfter(pantry: string[], change: UnknownAction): string[] {
  if (!pantryChanged.match(change)) return pantry;

  const { ingredient, isStocked } = change.payload;
  const others = pantry.filter((name) => name !== ingredient);
  return isStocked ? [...others, ingredient] : others;
}

export const cocktailsSlice = createSlice({
  name: "cocktails",
  initialState,
  reducers: {
    pantryLoaded(state, { payload }: PayloadAction<List<string>>) {
      state.confirmedPantry = payload.items;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(writeAccepted, (state, { payload: { write } }) => {
      state.confirmedPantry = pantryAfter(state.confirmedPantry, write.change);
    });
    builder.addMatcher(
      cocktailsEndpoint.matchFulfilled,
      (state, { payload }) => {
        state.recipes = payload.items;
      },
    );
  },
  selectors: {
    selectRecipes: ({ recipes }) => recipes,
    selectConfirmedPantry: ({ confirmedPantry }) => confirmedPantry,
  },
});

export const { pantryLoaded } = cocktailsSlice.actions;
export const { selectRecipes, selectConfirmedPantry } =
  cocktailsSlice.selectors;

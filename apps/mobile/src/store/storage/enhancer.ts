import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreEnhancer } from "@reduxjs/toolkit";
import { rememberEnhancer } from "redux-remember";
import type { RootState } from "@/store/root-reducer";

const STORED_SLICES: (keyof RootState)[] = [
  "format",
  "settings",
  "account",
  "queue",
  "cellar",
  "reviews",
  "viewedSpirits",
  "cocktails",
  "nearby",
];

export function keepOnPhone(): StoreEnhancer {
  return rememberEnhancer(AsyncStorage, STORED_SLICES, { prefix: "copita." });
}

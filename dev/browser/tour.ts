import type { Page } from "playwright-core";
import type { Preview } from "./preview";

/** What a file in tours/ gets to walk through its screens with. It starts at the age gate. */
export interface Tour {
  page: Page;
  preview: Preview;
  signIn(email: string): Promise<void>;
  /** Presses the visible control with this name. */
  tap(
    name: string | RegExp,
    role?: Parameters<Page["getByRole"]>[0],
  ): Promise<void>;
  /** Saves what is on screen, in every look, as one picture. */
  shoot(name: string): Promise<void>;
}

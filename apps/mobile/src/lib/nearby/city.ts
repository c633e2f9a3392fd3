import type { Position } from "@copita/validators/position";

export interface City {
  name: string;
  /** "France", or "United States, near Boston" where the country has several of that name. */
  whereabouts: string;
  position: Position;
}

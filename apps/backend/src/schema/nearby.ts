import type { Instant } from "./columns";

export interface NearbyTables {
  sightings: {
    userId: string;
    spiritId: string;
    /** The scan or the review. */
    sourceId: string;
    lat: number;
    lng: number;
    createdAt: Instant;
  };
  /** Written by a trigger alone. */
  sightingChanges: { id: number; lat: number; lng: number; createdAt: Instant };
}

import { z } from "zod";
import { positionSchema } from "./position.validator";
import { spiritSummarySchema } from "./spirit.validator";

export const NEARBY_RADIUS_KM = 25;
export const NEARBY_DAYS = 30;

// Coercion alone would read an empty value as the equator.
const degreesSchema = z.string().trim().min(1).transform(Number);

export const nearbyQuerySchema = z.object({
  lat: degreesSchema.pipe(positionSchema.shape.lat),
  lng: degreesSchema.pipe(positionSchema.shape.lng),
});

const nearbySpiritSchema = spiritSummarySchema.extend({ memberCount: z.int() });
export type NearbySpirit = z.infer<typeof nearbySpiritSchema>;

const markerSchema = positionSchema.extend({ memberCount: z.int() });
export type Marker = z.infer<typeof markerSchema>;

export const nearbySchema = z.object({
  spirits: z.array(nearbySpiritSchema),
  markers: z.array(markerSchema),
});
export type Nearby = z.infer<typeof nearbySchema>;

import type { Services } from "@/services";
import type { DemoMembers } from "./members";

export async function seedDemoReviews(
  services: Services,
  members: DemoMembers,
): Promise<void> {
  void services;
  void members;
}

import type { Services } from "@/services";
import type { DemoMembers } from "./members";

export async function seedDemoCellar(
  services: Services,
  members: DemoMembers,
): Promise<void> {
  void services;
  void members;
}

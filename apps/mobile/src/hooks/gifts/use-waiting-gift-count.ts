import { useWaitingGiftCountQuery } from "@/lib/api/gifts";

export function useWaitingGiftCount(): number {
  return useWaitingGiftCountQuery().data?.count ?? 0;
}

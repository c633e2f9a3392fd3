export function useWaitingGiftCount(): number {
  return 0;
}

export function useGiftsSync(): void {}

export function useCellarSync(): void {}

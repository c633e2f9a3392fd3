export function useReviewsSync(): void {}

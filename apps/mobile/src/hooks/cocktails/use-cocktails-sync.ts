export function useCocktailsSync(): void {}

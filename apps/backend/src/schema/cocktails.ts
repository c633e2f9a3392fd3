export interface CocktailTables {
  pantryItems: { userId: string; ingredient: string };
}

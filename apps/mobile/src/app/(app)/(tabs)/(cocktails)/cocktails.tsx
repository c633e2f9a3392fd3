export { CocktailsScreen as default } from "@/components/cocktail/CocktailsScreen";

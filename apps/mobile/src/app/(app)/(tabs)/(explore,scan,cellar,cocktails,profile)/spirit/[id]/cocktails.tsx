export { SpiritCocktailsScreen as default } from "@/components/cocktail/SpiritCocktailsScreen";

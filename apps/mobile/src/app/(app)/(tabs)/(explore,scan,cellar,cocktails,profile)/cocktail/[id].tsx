export { RecipeScreen as default } from "@/components/cocktail/RecipeScreen";

export { RecipeScreen as default } from '@/screens/recipes/recipe-screen';

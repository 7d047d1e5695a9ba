export { IngredientScreen as default } from '@/components/stock/IngredientScreen';

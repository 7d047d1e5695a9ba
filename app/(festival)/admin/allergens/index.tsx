export { AllergenListScreen as default } from '@/components/allergens/AllergenListScreen';

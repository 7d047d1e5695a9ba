export { MarginListScreen as default } from '@/components/recipes/MarginListScreen';

export { CategoryListScreen as default } from '@/components/menu/CategoryListScreen';

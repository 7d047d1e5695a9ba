export { CategoryFormScreen as default } from '@/components/menu/CategoryFormScreen';

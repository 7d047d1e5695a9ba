export { ArticleFormScreen as default } from '@/components/menu/ArticleFormScreen';

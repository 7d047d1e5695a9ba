export { ArticleListScreen as default } from '@/components/menu/ArticleListScreen';

export { TablesScreen as default } from '@/components/tables/TablesScreen';

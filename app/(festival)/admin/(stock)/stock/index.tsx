export { StockScreen as default } from '@/components/stock/StockScreen';

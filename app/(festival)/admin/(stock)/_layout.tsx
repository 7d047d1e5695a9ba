export { StockModuleLayout as default } from '@/components/stock/StockModuleLayout';

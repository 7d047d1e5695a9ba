export { OwnConsumptionScreen as default } from '@/components/stock/OwnConsumptionScreen';

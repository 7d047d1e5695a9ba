export { CashScreen as default } from '@/components/cash/CashScreen';

export { RegisterListScreen as default } from '@/components/fiscal/RegisterListScreen';

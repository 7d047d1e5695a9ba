export { MenuOrderScreen as default } from '@/components/menu/MenuOrderScreen';

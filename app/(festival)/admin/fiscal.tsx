export { FiscalSettingsScreen as default } from '@/components/fiscal/FiscalSettingsScreen';

export { HeaderlessStack as default } from '@/components/shell/HeaderlessStack';

export const unstable_settings = { anchor: 'sign-in' };

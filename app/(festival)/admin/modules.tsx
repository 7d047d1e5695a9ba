export { ModulesScreen as default } from '@/components/festivals/ModulesScreen';

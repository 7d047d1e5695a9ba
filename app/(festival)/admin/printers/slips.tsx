export { SlipListScreen as default } from '@/components/printing/SlipListScreen';

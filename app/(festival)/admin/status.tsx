export { FestivalStatusScreen as default } from '@/components/festivals/FestivalStatusScreen';

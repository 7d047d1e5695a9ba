export { FestivalDetailsScreen as default } from '@/components/festivals/FestivalDetailsScreen';

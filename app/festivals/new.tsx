export { CreateFestivalScreen as default } from '@/components/festivals/CreateFestivalScreen';

export { FestivalPickerScreen as default } from '@/components/festivals/FestivalPickerScreen';

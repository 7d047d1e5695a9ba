export { CloseFestivalScreen as default } from '@/components/closing/CloseFestivalScreen';

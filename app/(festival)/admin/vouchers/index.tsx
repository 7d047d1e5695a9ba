export { PromotionListScreen as default } from '@/components/vouchers/PromotionListScreen';

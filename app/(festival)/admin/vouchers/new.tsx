export { PromotionFormScreen as default } from '@/components/vouchers/PromotionFormScreen';

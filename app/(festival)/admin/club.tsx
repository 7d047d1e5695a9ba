export { ClubScreen as default } from '@/components/admin/ClubScreen';

export { InviteAdminScreen as default } from '@/components/team/InviteAdminScreen';

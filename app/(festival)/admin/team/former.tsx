export { FormerMembersScreen as default } from '@/components/team/FormerMembersScreen';

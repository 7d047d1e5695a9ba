export { MemberScreen as default } from '@/components/team/MemberScreen';

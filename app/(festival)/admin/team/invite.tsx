export { JoinCodesScreen as default } from '@/components/team/JoinCodesScreen';

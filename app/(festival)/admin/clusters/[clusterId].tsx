export { ClusterFormScreen as default } from '@/components/menu/ClusterFormScreen';

export { ConnectScreen as default } from '@/components/nodes/ConnectScreen';

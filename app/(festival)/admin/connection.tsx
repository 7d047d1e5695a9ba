export { ConnectionScreen as default } from '@/components/nodes/ConnectionScreen';

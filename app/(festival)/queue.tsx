export { QueueScreen as default } from '@/components/sync/QueueScreen';

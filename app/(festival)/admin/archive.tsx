export { ArchiveScreen as default } from '@/components/menu/ArchiveScreen';

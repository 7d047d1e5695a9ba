export { TableCardsScreen as default } from '@/components/guests/TableCardsScreen';

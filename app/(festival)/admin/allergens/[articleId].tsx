export { DeclarationScreen as default } from '@/components/allergens/DeclarationScreen';

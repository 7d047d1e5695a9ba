export { PrinterListScreen as default } from '@/components/printing/PrinterListScreen';

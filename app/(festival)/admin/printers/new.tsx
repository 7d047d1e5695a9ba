export { PrinterFormScreen as default } from '@/components/printing/PrinterFormScreen';

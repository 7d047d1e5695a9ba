import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PrinterFormScreen } from '@/components/printing/PrinterFormScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useFestivalView } from '@/hooks/festival/useFestivalView';

export default function PrinterRoute(): ReactElement {
  const { printerId } = useLocalSearchParams<{ printerId: string }>();
  const printer = useFestivalView((view) => view.settings.printer[printerId]);
  return printer ? <PrinterFormScreen printer={printer} /> : <NotFoundScreen />;
}

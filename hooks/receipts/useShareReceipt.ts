import type { ReceiptLayout } from '@wimpel/domain/receipts/buildReceiptLayout';
import { useAppContext } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import { createReceiptPdf } from '@/services/documents/cashDocuments';

export function useShareReceipt(layout: ReceiptLayout): () => void {
  const { adapters } = useAppContext();
  return useAction(async () => adapters.sharePdf(await createReceiptPdf(layout)));
}

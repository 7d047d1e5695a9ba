import type { HistoryPage, HistoryQuery } from '@wimpel/domain/history/historyEntry';
import type { ReceiptDetails } from '@wimpel/domain/receipts/receiptDetails';
import type { ReviewItem } from '@wimpel/domain/review/reviewItem';
import type { ClosingChecklist } from '@wimpel/domain/shifts/closingChecklist';
import type { ShiftListItem, ShiftSummary } from '@wimpel/domain/shifts/shiftSummary';
import type { Promotion, PromotionRequest } from '@wimpel/domain/vouchers/promotion';
import type { FestivalApi } from './FestivalApi';

export function fetchShifts(api: FestivalApi): Promise<ShiftListItem[]> {
  return api.request({ method: 'GET', path: '/shifts' });
}

export function fetchShift(api: FestivalApi, id: string): Promise<ShiftSummary> {
  return api.request({ method: 'GET', path: `/shifts/${id}` });
}

export function fetchReceipt(api: FestivalApi, id: string): Promise<ReceiptDetails> {
  return api.request({ method: 'GET', path: `/receipts/${id}` });
}

export function fetchHistoryPage(api: FestivalApi, query: HistoryQuery): Promise<HistoryPage> {
  return api.request({ method: 'GET', path: '/history', query });
}

export function fetchReviewItems(api: FestivalApi): Promise<ReviewItem[]> {
  return api.request({ method: 'GET', path: '/review-items' });
}

export function fetchClosingChecklist(api: FestivalApi): Promise<ClosingChecklist> {
  return api.request({ method: 'GET', path: '/closing-checklist' });
}

export function savePromotion(api: FestivalApi, id: string, body: PromotionRequest): Promise<Promotion> {
  return api.request({ method: 'PUT', path: `/promotions/${id}`, body });
}

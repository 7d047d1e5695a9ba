import type { ReviewItem } from '@wimpel/domain/review/reviewItem';
import { compact } from 'es-toolkit';
import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import { getRefundHref } from '@/components/receipts/reversalLinks';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

interface ReviewDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  /** What happened and what to do about it. */
  message: string;
  remedy: { label: string; href: Href; isAdminOnly?: boolean };
}

export function describeReviewItem(
  item: ReviewItem,
  t: TFunction,
  formatMoney: (cents: number) => string,
): ReviewDescription {
  const showHistory = {
    label: t('review.showHistory'),
    href: { pathname: '/history', params: { authorId: item.userIds[0] } },
  } as const;

  switch (item.kind) {
    case 'overpayment':
    case 'paidCancellation': {
      const amount = formatMoney(item.amountCents);
      return {
        icon: 'cash',
        tone: 'red',
        title: t(`review.${item.kind}.title`, { tableNo: item.tableNo }),
        message: t(`review.${item.kind}.message`, { amount }),
        remedy: { label: t('review.refund', { amount }), href: getRefundHref(item.refund) },
      };
    }
    case 'concurrentChange':
      return {
        icon: 'create',
        tone: 'amber',
        title: t('review.concurrentChange.title', { tableNo: item.tableNo }),
        message: t('review.concurrentChange.message', { name: item.name }),
        remedy: { label: t('review.openBill'), href: `/table/${item.tableNo}/bill` },
      };
    case 'excessRefund':
      return {
        icon: 'arrow-undo',
        tone: 'red',
        title: t('review.excessRefund.title', { number: item.receiptNumber }),
        message: t('review.excessRefund.message', { amount: formatMoney(Math.abs(item.amountCents)) }),
        remedy: { label: t('bill.showReceipt'), href: `/receipt/${item.receiptId}` },
      };
    case 'overusedVoucher':
      return {
        icon: 'pricetag',
        tone: 'amber',
        title: t('review.overusedVoucher.title', { code: item.code }),
        message: t('review.overusedVoucher.message', { used: item.useCount, max: item.maxUses }),
        remedy: { label: t('bill.showReceipt'), href: `/receipt/${item.receiptId}` },
      };
    case 'oversoldStock':
      return {
        icon: 'cube',
        tone: 'amber',
        title: t('review.oversoldStock.title', { name: item.name }),
        message: t('review.oversoldStock.message'),
        remedy: { label: t('review.openStock'), href: `/admin/stock/${item.ingredientId}`, isAdminOnly: true },
      };
    case 'flaggedOperations':
      return {
        icon: 'flag',
        tone: 'amber',
        title: t('review.flaggedOperations', { count: item.operationCount }),
        message: t(`review.flags.${item.flag}`),
        remedy: showHistory,
      };
    case 'refusedOperation': {
      const { tableNo, amountCents } = item;
      return {
        icon: 'alert-circle',
        tone: 'red',
        title: compact([
          t('sync.refused'),
          tableNo && t('common.table', { tableNo }),
          amountCents && formatMoney(amountCents),
        ]).join(' · '),
        message: `${t(`review.refusals.${item.code}`)} ${t('review.enterAgain')}`,
        remedy: tableNo ? { label: t('review.openBill'), href: `/table/${tableNo}/bill` } : showHistory,
      };
    }
  }
}

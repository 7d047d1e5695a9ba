import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { BannerProps } from '@/components/ui/Banner';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useDescribeSlip } from '@/hooks/printing/useDescribeSlip';

const FAILURES_PATH = '/print-failures';

export function useSlipFailureBanner(): BannerProps | null {
  const { t } = useTranslation();
  const describeSlip = useDescribeSlip();
  const pathname = usePathname();
  const newestSlip = useFestivalView((view) => view.totals.failedSlips[0]);
  const count = useFestivalView((view) => view.totals.failedSlips.length);
  if (!newestSlip || pathname === FAILURES_PATH) return null;

  const { subject, failure } = describeSlip(newestSlip);
  return {
    icon: 'print',
    tone: 'red',
    title: count === 1 ? t('printing.failureTitle', { subject }) : t('printing.failureCount', { count }),
    message: count === 1 ? failure : `${subject} · ${failure}`,
    onPress: () => router.navigate(FAILURES_PATH),
  };
}

import type { GuestOrderStatus } from '@wimpel/domain/guests/summarizeGuestOrder';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

interface StatusAppearance {
  icon: IconName;
  tone: Tone;
  /** Of the steps ordered, paid and delivered. 0 hides the progress. */
  completedStepCount: number;
}

export const APPEARANCE_BY_STATUS: Record<GuestOrderStatus, StatusAppearance> = {
  awaitingPayment: { icon: 'wallet', tone: 'amber', completedStepCount: 1 },
  preparing: { icon: 'restaurant', tone: 'blue', completedStepCount: 2 },
  delivered: { icon: 'checkmark', tone: 'green', completedStepCount: 3 },
  expired: { icon: 'time', tone: 'gray', completedStepCount: 0 },
  cancelled: { icon: 'close-circle', tone: 'red', completedStepCount: 0 },
};

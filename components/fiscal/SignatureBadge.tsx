import type { SignatureStatus } from '@wimpel/domain/fiscal/signatureStatus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const APPEARANCE_BY_STATUS: Record<Exclude<SignatureStatus, 'disabled'>, { icon: IconName; tone: Tone }> = {
  signing: { icon: 'hourglass', tone: 'blue' },
  signed: { icon: 'shield-checkmark', tone: 'green' },
  unsigned: { icon: 'warning', tone: 'amber' },
  signedLate: { icon: 'time', tone: 'sky' },
  unknown: { icon: 'cloud-offline', tone: 'gray' },
};

export function SignatureBadge({ status }: { status: SignatureStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'disabled') return null;
  return <Badge label={t(`fiscal.statuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}

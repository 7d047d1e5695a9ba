import type { Festival } from '@wimpel/domain/festivals/festival';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

const TONE_BY_STATUS = { planned: 'amber', active: 'green', closed: 'gray' } as const;

export function FestivalStatusBadge({ status }: Pick<Festival, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`festivals.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}

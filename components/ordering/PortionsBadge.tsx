import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

export function PortionsBadge({ portionCount }: { portionCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      tone={portionCount > 0 ? 'amber' : 'red'}
      label={t('ordering.portionsLeft', { total: portionCount })}
      maxScale={1.4}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useGuestOrder } from '../hooks/guestQueries';
import { openOrder } from '../hooks/useRoute';
import { useTexts } from '../hooks/useTexts';
import { getRefusalCode } from '../services/guestApi';
import { APPEARANCE_BY_STATUS } from './statusAppearance';

/** Leads from the menu to an earlier order. It takes its space while loading, so that the menu does not move. */
export function OrderLink({ token }: { token: string }): ReactElement | null {
  const { t } = useTranslation();
  const texts = useTexts();
  const { data: order, error } = useGuestOrder(token);
  if (getRefusalCode(error) === 'notFound') return null;

  return (
    <ListCard>
      <ListRow
        title={order ? texts.formatOrderTitle(order.code) : texts.cartTitle}
        subtitle={order ? texts.statuses[order.status] : t('common.loading')}
        leading={
          order ? <IconCircle {...APPEARANCE_BY_STATUS[order.status]} /> : <IconCircle icon="receipt" tone="gray" />
        }
        onPress={() => openOrder(token)}
      />
    </ListCard>
  );
}

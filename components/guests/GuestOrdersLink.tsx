import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { usePayableGuestOrders } from '@/hooks/guests/usePayableGuestOrders';

/** After the module is switched off, it stays until the guests who hold a code have paid. */
export function GuestOrdersLink(): ReactElement | null {
  const { t } = useTranslation();
  const isEnabled = useFestival().modules.qr;
  const orderCount = usePayableGuestOrders().length;
  if (!isEnabled && orderCount === 0) return null;

  return (
    <ListCard>
      <ListRow
        title={t('guests.orders')}
        leading={<IconCircle icon="qr-code" tone="violet" />}
        trailing={orderCount > 0 && <Badge tone="amber" label={t('guests.waitingCount', { total: orderCount })} />}
        onPress={() => router.navigate('/guest-orders')}
      />
    </ListCard>
  );
}

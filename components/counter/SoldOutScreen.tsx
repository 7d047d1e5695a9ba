import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuItemList } from '@/components/menu/MenuItemList';
import { SoldOutRow } from '@/components/menu/SoldOutRow';
import { EmptyMenu } from '@/components/ordering/EmptyMenu';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { goBack } from '@/components/shell/goBack';
import { Button } from '@/components/ui/Button';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { useHasRoomForIcon } from '@/components/ui/useHasRoomForIcon';
import { useMenu } from '@/hooks/festival/useFestivalView';

export function SoldOutScreen(): ReactElement {
  const { t } = useTranslation();
  const { items } = useMenu();
  const hasRoomForIcon = useHasRoomForIcon();
  const soldOutCount = items.filter((item) => item.isSoldOut).length;

  return (
    <FestivalScreen title={t('counter.markSoldOut')} subtitle={t('menu.soldOutCount', { total: soldOutCount })}>
      {items.length === 0 ? (
        <EmptyMenu />
      ) : (
        <MenuItemList
          renderRow={(item) => (
            // The key keeps a pending change from passing to the next article in a recycled cell.
            <SoldOutRow
              key={item.id}
              item={item}
              title={item.label}
              subtitle={t(item.isSoldOut ? 'ordering.soldOut' : 'counter.available')}
              leading={
                hasRoomForIcon && (
                  <FoodIcon icon={item.article.icon} tone={item.isSoldOut ? 'gray' : item.category.color} />
                )
              }
            />
          )}
          footer={<Button label={t('common.done')} onPress={goBack} />}
        />
      )}
    </FestivalScreen>
  );
}

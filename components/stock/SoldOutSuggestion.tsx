import { useMutation } from '@tanstack/react-query';
import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMarkSoldOut, useSoldOutSuggestions } from '@/hooks/stock/useSoldOutSuggestions';

function SuggestionBanner({ items }: { items: MenuItem[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const marking = useMutation({ mutationFn: useMarkSoldOut() });

  return (
    <>
      <Banner
        icon="cube"
        tone="amber"
        title={t('stock.outOfStock', { count: items.length, name: items[0]?.label })}
        message={t('stock.suggestSoldOut')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('stock.suggestSoldOut')} onClose={() => setIsOpen(false)}>
          <Text color="muted">{t('stock.suggestSoldOutMessage')}</Text>
          <DoubleTapGuard resetKey={items.length}>
            <DividedList>
              {items.map(({ id, label }) => (
                <ListRow
                  key={id}
                  title={label}
                  trailing={
                    <Button
                      variant="destructive"
                      label={t('ordering.soldOut')}
                      isLoading={marking.isPending && marking.variables === id}
                      onPress={() => marking.mutate(id)}
                    />
                  }
                />
              ))}
            </DividedList>
          </DoubleTapGuard>
          <ErrorNotice error={marking.error} />
          <Button variant="secondary" label={t('stock.keepSelling')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/** Suggests marking articles without stock as sold out. Mount it below the board, so that no card moves when it appears. */
export function SoldOutSuggestion(): ReactElement | null {
  const items = useSoldOutSuggestions();
  return items.length > 0 ? <SuggestionBanner items={items} /> : null;
}

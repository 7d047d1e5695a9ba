import type { GuestMenu } from '@wimpel/domain/guests/guestMenu';
import type { ReactElement } from 'react';
import { EmptyCard } from '@/components/ui/EmptyState';
import { usePricedCart } from '../hooks/usePricedCart';
import { useTexts } from '../hooks/useTexts';
import { useGuestStore } from '../stores/guestStore';
import { CartBar } from './CartBar';
import { FestivalHeader } from './FestivalHeader';
import { MenuCategories } from './MenuCategories';
import { OrderLink } from './OrderLink';
import { Page } from './Page';

function MenuContent({ menu }: { menu: GuestMenu }): ReactElement {
  const texts = useTexts();
  if (!menu.isOrderingOpen)
    return <EmptyCard icon="moon" tone="violet" title={texts.closedTitle} message={texts.closedMessage} />;
  if (menu.categories.length === 0) {
    return <EmptyCard icon="restaurant" tone="gray" title={texts.emptyMenuTitle} message={texts.emptyMenuMessage} />;
  }
  return <MenuCategories categories={menu.categories} />;
}

export function MenuScreen({ menu }: { menu: GuestMenu }): ReactElement {
  const lines = usePricedCart(menu);
  const orderTokens = useGuestStore((state) => state.orderTokens);
  return (
    <Page
      header={<FestivalHeader title={menu.festivalName} subtitle={menu.clubName} />}
      footer={menu.isOrderingOpen && lines.length > 0 && <CartBar lines={lines} />}
      legalLinks={menu.legalLinks}
    >
      {orderTokens.map((token) => (
        <OrderLink key={token} token={token} />
      ))}
      <MenuContent menu={menu} />
    </Page>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useGuestMenu } from '../hooks/guestQueries';
import { useRoute } from '../hooks/useRoute';
import { loadFonts } from '../services/loadFonts';
import { CartScreen } from './CartScreen';
import { MenuScreen } from './MenuScreen';
import { OrderScreen } from './OrderScreen';
import { PendingScreen } from './PendingScreen';

export function GuestRouter(): ReactElement {
  const route = useRoute();
  const { data: menu, error, isFetched, refetch } = useGuestMenu();

  // On a crowded network, fonts must not compete with the menu.
  useEffect(() => {
    if (isFetched) void loadFonts();
  }, [isFetched]);

  useEffect(() => {
    if (menu) document.title = `${menu.festivalName} · ${menu.clubName}`;
  }, [menu]);

  if (!menu) return <PendingScreen error={error} onRetry={refetch} />;
  if (route.name === 'order') return <OrderScreen key={route.token} menu={menu} token={route.token} />;
  if (route.name === 'cart' && menu.isOrderingOpen) return <CartScreen menu={menu} />;
  return <MenuScreen menu={menu} />;
}

import { useSyncExternalStore } from 'react';

type Route = { name: 'menu' | 'cart' } | { name: 'order'; token: string };

function subscribeToHash(listener: () => void): () => void {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

/** The route is in the URL's fragment, so that the back button and a reload work. */
export function useRoute(): Route {
  const hash = useSyncExternalStore(subscribeToHash, () => location.hash);
  const token = /^#order\/([0-9a-f-]{36})$/.exec(hash)?.[1];
  if (token) return { name: 'order', token };
  return { name: hash === '#cart' ? 'cart' : 'menu' };
}

export function openMenu(): void {
  location.assign('#menu');
}

export function openCart(): void {
  location.assign('#cart');
}

export function openOrder(token: string): void {
  location.assign(`#order/${token}`);
}

/** Like `openOrder`, but going back skips the current screen. */
export function replaceWithOrder(token: string): void {
  location.replace(`#order/${token}`);
}

import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { FestivalContext } from '@/contexts/FestivalContext';
import { useLowPortionCount } from '@/hooks/stock/useStock';

const BEER_ITEMS = [{ isSoldOut: false, recipeLines: [{ ingredientId: 'lager', qtyMilli: 500 }] }];

function createView(qtyMilli) {
  return { queue: [], totals: { stock: { lager: { qtyMilli, countedAt: null, isTracked: true } } } };
}

it('renders a tile again only when its shown portions change', () => {
  const viewStore = createStore(() => createView(50_000));
  const renderedCounts = [];
  renderHook(() => renderedCounts.push(useLowPortionCount(BEER_ITEMS)), {
    wrapper: ({ children }) => <FestivalContext value={{ viewStore }}>{children}</FestivalContext>,
  });

  for (const qtyMilli of [40_000, 2400, 2100]) act(() => viewStore.setState(createView(qtyMilli)));

  expect(renderedCounts).toEqual([null, 4]);
});

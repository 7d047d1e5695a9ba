import { createMapStorage } from '@/dev/fakes/createMapStorage';

export function createMemoryStorage(values = new Map()) {
  return { ...createMapStorage(() => values), values };
}

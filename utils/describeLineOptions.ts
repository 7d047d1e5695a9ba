import type { LineOptions } from '@wimpel/domain/orders/cart';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

export function describeLineOptions({ note, takeAway, ownUse }: LineOptions, t: TFunction): string[] {
  return compact([note, takeAway && t('ordering.takeAway'), ownUse && t('ordering.ownUse')]);
}

import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import type { ReactElement } from 'react';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';
import { useSoldOutSwitch } from '@/hooks/menu/useMenuActions';

interface SoldOutRowProps extends Omit<SwitchRowProps, 'value' | 'onChange'> {
  item: MenuItem;
}

export function SoldOutRow({ item, ...rowProps }: SoldOutRowProps): ReactElement {
  const [isSoldOut, setIsSoldOut] = useSoldOutSwitch(item);
  return <SwitchRow {...rowProps} value={isSoldOut} onChange={setIsSoldOut} />;
}

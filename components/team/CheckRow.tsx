import type { ReactElement } from 'react';
import { CheckMark } from '@/components/ui/CheckMark';
import { ListRow } from '@/components/ui/ListRow';

interface CheckRowProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckRow({ isChecked, ...rowProps }: CheckRowProps): ReactElement {
  return (
    <ListRow role="checkbox" aria-checked={isChecked} leading={<CheckMark isChecked={isChecked} />} {...rowProps} />
  );
}

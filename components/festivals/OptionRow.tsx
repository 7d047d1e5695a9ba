import type { ReactElement } from 'react';
import { CheckMark } from '@/components/ui/CheckMark';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';

interface OptionRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several options that each need a sentence of explanation. */
export function OptionRow({ icon, isSelected, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<IconCircle icon={icon} tone="blue" />}
      trailing={<CheckMark isChecked={isSelected} />}
      {...rowProps}
    />
  );
}

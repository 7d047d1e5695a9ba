import type { ReactElement } from 'react';
import { AccountButton } from '@/components/account/AccountButton';
import { ConnectionBadge } from '@/components/sync/ConnectionBadge';
import type { ScreenProps } from '@/components/ui/Screen';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { FestivalScreen } from './FestivalScreen';

/** The root screen of a tab. */
export function TabScreen({ actions, ...props }: ScreenProps): ReactElement {
  const festival = useFestival();
  return (
    <FestivalScreen
      subtitle={festival.name}
      onBack={undefined}
      actions={
        <>
          <ConnectionBadge />
          {actions}
          <AccountButton />
        </>
      }
      {...props}
    />
  );
}

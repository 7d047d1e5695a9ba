import type { ReactElement } from 'react';
import { PlanEffects } from '@/components/plans/PlanEffects';
import { PrintingEffects } from '@/components/printing/PrintingEffects';
import { FestivalProvider } from '@/components/shell/FestivalProvider';
import { HeaderlessStack } from '@/components/shell/HeaderlessStack';
import { useSession } from '@/hooks/useSession';

export const unstable_settings = { anchor: '(tabs)' };

export default function FestivalLayout(): ReactElement | null {
  const { account, festivalId } = useSession();
  if (!account || !festivalId) return null;
  return (
    <FestivalProvider key={`${account.userId}/${festivalId}`} account={account} festivalId={festivalId}>
      <HeaderlessStack />
      <PlanEffects />
      <PrintingEffects />
    </FestivalProvider>
  );
}

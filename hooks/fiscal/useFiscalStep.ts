import { isFiscalSetupComplete } from '@wimpel/domain/fiscal/fiscalMode';
import { useTranslation } from 'react-i18next';
import { useClub, useFestival } from '@/hooks/festival/useFestivalView';
import type { ReadinessStep } from '@/types/readinessStep';

/** Done once an admin has either set the module up or chosen to sell without one. */
export function useFiscalStep(): ReadinessStep {
  const { t } = useTranslation();
  const festival = useFestival();
  const club = useClub();
  const isOn = festival.modules.fiscal;
  return {
    title: t(isOn ? 'fiscal.steps.setUp' : 'fiscal.steps.choose'),
    hint: t(isOn ? 'fiscal.steps.setUpHint' : 'fiscal.steps.chooseHint'),
    icon: 'shield-checkmark',
    href: '/admin/fiscal',
    isDone: isOn ? isFiscalSetupComplete(festival, club) : festival.isFiscalOffConfirmed,
  };
}

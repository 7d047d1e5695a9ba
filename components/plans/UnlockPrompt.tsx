import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PLAN_LIMITS } from '@/constants/planLimits';
import { useRemainingOrderCount } from '@/hooks/plans/usePlanStatus';
import { UnlockSheet } from './UnlockSheet';

interface UnlockPromptProps {
  onSend: () => void;
  onClose: () => void;
}

/** Explains a blocked order, and offers to send it as soon as the limit is lifted. */
export function UnlockPrompt({ onSend, onClose }: UnlockPromptProps): ReactElement {
  const { t } = useTranslation();
  const isBlocked = useRemainingOrderCount() === 0;

  if (isBlocked) {
    return (
      <UnlockSheet title={t('plans.limitReached')} message={t('plans.limitMessage', PLAN_LIMITS)} onClose={onClose} />
    );
  }
  return (
    <Sheet title={t('plans.canContinue')} leading={<IconCircle icon="lock-open" tone="green" />} onClose={onClose}>
      <Text color="muted">{t('plans.canContinueMessage')}</Text>
      <Button variant="confirm" label={t('plans.sendOrder')} onPress={onSend} />
    </Sheet>
  );
}

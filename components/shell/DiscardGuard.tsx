import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** Asks before the user leaves a form with unsaved input. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
}: DiscardGuardProps<Values, Output>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      confirm={{ label: t('common.discard'), onPress: () => navigation.dispatch(blockedAction) }}
      onClose={() => setBlockedAction(null)}
    />
  );
}

import { parseAmount } from '@wimpel/domain/money/parseAmount';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Keypad } from '@/components/ui/Keypad';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useFormatMoney } from '@/hooks/useLanguage';

const TYPED_AMOUNT_PATTERN = /^\d{0,6}(\.\d{0,2})?$/;

export interface AmountFeedback {
  message: string;
  isValid: boolean;
}

interface AmountSheetProps {
  title: string;
  confirmLabel?: string;
  /** Returns the line below the amount, such as the resulting change. */
  getFeedback: (cents: number) => AmountFeedback;
  onConfirm: (cents: number) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Takes an amount on a large keypad. */
export function AmountSheet({
  title,
  confirmLabel,
  getFeedback,
  onConfirm,
  onClose,
  children,
}: AmountSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const [text, setText] = useState('');
  const parsed = parseAmount(text);
  const cents = 'cents' in parsed ? parsed.cents : 0;
  const { message, isValid } = getFeedback(cents);

  function appendCharacter(character: string): void {
    setText((current) => (TYPED_AMOUNT_PATTERN.test(current + character) ? current + character : current));
  }

  function confirmAmount(): void {
    onConfirm(cents);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Column accessible aria-live="polite" gap="none" align="center">
        <Text variant="display" color={text ? 'text' : 'muted'}>
          {formatMoney(cents, { isCompact: !text.includes('.') })}
        </Text>
        <Text variant="label" color={isValid || !text ? 'muted' : 'red'} align="center" maxScale={BAR_MAX_SCALE}>
          {message}
        </Text>
      </Column>
      <Keypad
        onDigit={appendCharacter}
        onBackspace={() => setText((current) => current.slice(0, -1))}
        extraKey={{ label: t('common.decimalSeparator'), onPress: () => appendCharacter('.') }}
      />
      <Button label={confirmLabel ?? t('common.apply')} isDisabled={!isValid} onPress={confirmAmount} />
    </Sheet>
  );
}

import { tableNoSchema } from '@wimpel/domain/common/schemas';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Keypad } from '@/components/ui/Keypad';

interface TableNumberPadProps {
  /** Updates the number typed so far, which is 0 before the first digit. */
  onChange: Dispatch<SetStateAction<number>>;
  keyHeight?: number;
}

function appendDigit(tableNo: number, digit: string): number {
  return tableNoSchema.safeParse(Number(`${tableNo}${digit}`)).data ?? tableNo;
}

export function TableNumberPad({ onChange, keyHeight }: TableNumberPadProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Keypad
      keyHeight={keyHeight}
      onDigit={(digit) => onChange((tableNo) => appendDigit(tableNo, digit))}
      onBackspace={() => onChange((tableNo) => Math.floor(tableNo / 10))}
      extraKey={{ label: t('common.clear'), onPress: () => onChange(0) }}
    />
  );
}

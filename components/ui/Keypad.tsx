import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BAR_MAX_SCALE, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  /** The key to the left of the zero. */
  extraKey: { label: string; onPress: () => void };
  keyHeight?: number;
}

export function Keypad({ onDigit, onBackspace, extraKey, keyHeight = TOUCH_TARGET }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const keyStyle = [useStyles().key, { height: keyHeight }];

  const renderDigit = (digit: string): ReactElement => (
    <Touchable key={digit} onPress={() => onDigit(digit)} style={keyStyle}>
      <Text variant="amount" weight="semibold" maxScale={BAR_MAX_SCALE}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Column>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]}>{digits.map(renderDigit)}</Row>
      ))}
      <Row>
        <Touchable onPress={extraKey.onPress} style={keyStyle}>
          <Text variant={extraKey.label.length === 1 ? 'amount' : 'strong'} color="muted" maxScale={BAR_MAX_SCALE}>
            {extraKey.label}
          </Text>
        </Touchable>
        {renderDigit('0')}
        <Touchable aria-label={t('common.backspace')} onPress={onBackspace} style={keyStyle}>
          <Icon name="backspace-outline" size={24} color="muted" />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inset,
  },
}));

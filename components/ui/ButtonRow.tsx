import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { Row } from './Layout';

interface ButtonRowProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons side by side, with the main action on the right. They stack if they do not fit. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  return (
    <Row wraps align="stretch">
      <Button variant="secondary" maxScale={BAR_MAX_SCALE} style={styles.secondary} {...secondary} />
      <Button maxScale={BAR_MAX_SCALE} style={styles.primary} {...primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 1.1, maxWidth: '100%' },
});

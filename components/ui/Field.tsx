import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
}

/** The label, hint and error around an input. */
export function Field({
  label,
  labelAction,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const message = error ?? hint;
  return (
    <Column style={styles.field}>
      <Row wraps justify="space-between">
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {labelAction}
      </Row>
      {children}
      {message ? (
        <Text variant="caption" role={error ? 'alert' : undefined} color={error ? 'red' : 'muted'}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { flexShrink: 1 },
});

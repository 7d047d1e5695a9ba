import type { ReceiptRow } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function Captions({ lines }: { lines: string[] }): ReactElement {
  return (
    <Column gap="none">
      {lines.map((line, index) => (
        <Text key={index} variant="caption" color="muted">
          {line}
        </Text>
      ))}
    </Column>
  );
}

export function TotalRow({ label, amount }: ReceiptRow): ReactElement {
  return (
    <Row accessible wraps justify="space-between">
      <Text variant="heading">{label}</Text>
      <Text variant="title">{amount}</Text>
    </Row>
  );
}

import type { ReceiptLayout } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { ReactElement } from 'react';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { Text } from '@/components/ui/Text';

function Captions({ lines }: { lines: string[] }): ReactElement {
  return (
    <Column gap="none">
      {lines.map((line) => (
        <Text key={line} variant="caption" color="muted">
          {line}
        </Text>
      ))}
    </Column>
  );
}

export function ReceiptCard({ layout }: { layout: ReceiptLayout }): ReactElement {
  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{layout.sellerName}</Text>
        <Captions lines={[...layout.sellerDetails, layout.issuedAt]} />
      </Column>
      <Column>
        {layout.itemRows.map((row, index) => (
          <LeaderRow key={index} {...row} />
        ))}
      </Column>
      <Divider />
      <Column>
        <Row accessible wraps justify="space-between">
          <Text variant="heading">{layout.totalRow.label}</Text>
          <Text variant="title">{layout.totalRow.amount}</Text>
        </Row>
        {layout.paymentRows.map((row) => (
          <LeaderRow key={row.label} {...row} />
        ))}
      </Column>
      <Captions lines={[...layout.vatRows.map(({ label, amount }) => `${label}: ${amount}`), ...layout.notes]} />
    </Card>
  );
}

import type { ReceiptLayout, ReceiptRow } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { ReactElement, ReactNode } from 'react';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { Text } from '@/components/ui/Text';
import { Captions, TotalRow } from './ReceiptRows';

interface ReceiptCardProps {
  layout: ReceiptLayout;
  badge: ReactNode;
}

function formatRow({ label, amount }: ReceiptRow): string {
  return `${label}: ${amount}`;
}

export function ReceiptCard({ layout, badge }: ReceiptCardProps): ReactElement {
  return (
    <Card>
      <Column gap="none">
        <Row wraps gap="xs" justify="space-between">
          <Text variant="strong">{layout.sellerName}</Text>
          {badge}
        </Row>
        <Captions lines={[...layout.sellerDetails, layout.issuedAt]} />
      </Column>
      <Column>
        {layout.itemRows.map((row, index) => (
          <LeaderRow key={index} {...row} />
        ))}
      </Column>
      <Divider />
      <Column>
        <TotalRow {...layout.totalRow} />
        {layout.paymentRows.map((row) => (
          <LeaderRow key={row.label} {...row} />
        ))}
      </Column>
      <Captions lines={[...layout.vatRows.map(formatRow), ...layout.notes, ...layout.fiscalRows.map(formatRow)]} />
    </Card>
  );
}

import type { ReceiptLayout } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { ReactElement } from 'react';
import { Card, Divider } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { Text } from '@/components/ui/Text';
import { Captions, TotalRow } from './ReceiptRows';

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
        <TotalRow {...layout.totalRow} />
        {layout.paymentRows.map((row) => (
          <LeaderRow key={row.label} {...row} />
        ))}
      </Column>
      <Captions lines={[...layout.vatRows.map(({ label, amount }) => `${label}: ${amount}`), ...layout.notes]} />
    </Card>
  );
}

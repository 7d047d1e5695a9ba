import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormatMoney } from '@/hooks/useLanguage';

export function TotalRow({ label, cents }: { label: string; cents: number }): ReactElement {
  const formatMoney = useFormatMoney();
  return (
    <Row wraps gap="xs" justify="space-between">
      <Text variant="heading" maxScale={1.5}>
        {label}
      </Text>
      <Text variant="amount">{formatMoney(cents)}</Text>
    </Row>
  );
}

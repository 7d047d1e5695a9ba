import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface ReportCardProps {
  title: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  note?: string;
  children: ReactNode;
}

export function ReportCard({ title, accessory, note, children }: ReportCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <Row wraps justify="space-between">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

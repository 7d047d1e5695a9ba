import type { ReactElement } from 'react';
import { DatevSettingsScreen } from '@/components/exports/DatevSettingsScreen';
import { AccessGate } from '@/components/shell/AccessGate';

export default function DatevSettingsRoute(): ReactElement {
  return (
    <AccessGate permission="administer">
      <DatevSettingsScreen />
    </AccessGate>
  );
}

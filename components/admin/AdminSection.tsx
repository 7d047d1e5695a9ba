import type { ModuleName } from '@wimpel/domain/festivals/festival';
import { isModuleEnabled } from '@wimpel/domain/festivals/modules';
import type { ComponentType, ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useFestival } from '@/hooks/festival/useFestivalView';

interface AdminRowEntry {
  component: ComponentType;
  /** Hides the row while this module is off, like `module` on `AccessGate` and on a route's access. */
  module?: ModuleName;
}

interface AdminSectionProps {
  title: string;
  rows: AdminRowEntry[];
}

export function AdminSection({ title, rows }: AdminSectionProps): ReactElement | null {
  const festival = useFestival();
  const elements = rows.map((row, index) => isModuleEnabled(festival, row.module) && <row.component key={index} />);
  if (!elements.some(Boolean)) return null;
  return (
    <Section title={title}>
      <ListCard>{elements}</ListCard>
    </Section>
  );
}

import type { ConnectionReport } from '@wimpel/domain/nodes/nodes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { FigureCard } from '@/components/ui/FigureCard';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { NodeRow } from './NodeRow';

export function ConnectionOverview({ report }: { report: ConnectionReport }): ReactElement {
  const { t } = useTranslation();
  const plannedMode = useFestival().mode;
  const { mode, nodes, answeredBy } = report;
  const unreachable = nodes.find((node) => !node.isReachable);

  return (
    <Column gap="md">
      <FigureCard
        label={t('festivals.mode')}
        value={t(`festivals.modes.${mode}`)}
        caption={t(`festivals.modeDescriptions.${mode}`)}
      />
      {unreachable && <Notice tone="amber" message={t(`nodes.outageHints.${unreachable.kind}`)} />}
      {mode !== 'hybrid' && mode !== plannedMode && (
        <Notice tone="blue" message={t('nodes.pairingNeeded', { mode: t(`festivals.modes.${plannedMode}`) })} />
      )}
      <ListCard>
        {nodes.map((node) => (
          <NodeRow key={node.kind} node={node} isInUse={node.kind === answeredBy} isHybrid={mode === 'hybrid'} />
        ))}
      </ListCard>
    </Column>
  );
}

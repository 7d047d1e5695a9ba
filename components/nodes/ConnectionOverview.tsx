import type { ConnectionReport } from '@wimpel/domain/nodes/nodes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { NodeRow } from './NodeRow';

export function ConnectionOverview({ report }: { report: ConnectionReport }): ReactElement {
  const { t } = useTranslation();
  const plannedMode = useFestival().mode;
  const { mode, nodes, answeredBy } = report;
  const unreachable = nodes.find((node) => !node.isReachable);

  return (
    <Column gap="md">
      <Gradient variant="primary" style={styles.modeCard}>
        <Text variant="label" color="onPrimary">
          {t('nodes.mode')}
        </Text>
        <Text variant="amountLarge" color="onPrimary">
          {t(`festivals.modes.${mode}`)}
        </Text>
        <Text color="onPrimary" maxScale={1.5}>
          {t(`festivals.modeDescriptions.${mode}`)}
        </Text>
      </Gradient>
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

const styles = StyleSheet.create({
  modeCard: { gap: SPACING.xs, padding: SPACING.gutter, borderRadius: RADIUS.card },
});

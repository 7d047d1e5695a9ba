import { getUrgency, type BoardGroup } from '@wimpel/domain/serving/buildBoard';
import { uniq } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, DividedList } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { TONE_BY_URGENCY } from '@/constants/urgencyTones';
import { useTheme } from '@/contexts/ThemeContext';
import type { DeliveryActions } from '@/hooks/counter/useDeliveries';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { BoardLine } from './BoardLine';

interface BoardCardProps {
  group: BoardGroup;
  waitingMinutes: number;
  actions: DeliveryActions;
}

/** Groups are rebuilt on every change, but the lines of unchanged orders keep their identity. */
function arePropsEqual(previous: BoardCardProps, next: BoardCardProps): boolean {
  return (
    previous.waitingMinutes === next.waitingMinutes &&
    previous.actions === next.actions &&
    shallow(previous.group.lines, next.group.lines)
  );
}

export const BoardCard = memo(function BoardCard({ group, waitingMinutes, actions }: BoardCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getUserName = useGetUserName();
  const tone = TONE_BY_URGENCY[getUrgency(waitingMinutes)];
  const title = t('common.table', { tableNo: group.tableNo });
  const pendingLines = group.lines.filter((line) => line.pendingQty > 0);

  return (
    // When a card closes, the next one takes its position under the finger.
    <DoubleTapGuard resetKey={group.tableNo} style={styles.growing}>
      <Card role="group" aria-label={title} style={styles.card}>
        <Column gap="none" style={[styles.header, { backgroundColor: colors.tones[tone].tint }]}>
          <Row wraps justify="space-between">
            <Text role="heading" variant="amount" color={tone}>
              {title}
            </Text>
            <Row gap="xs">
              <Icon name={tone === 'red' ? 'alert-circle' : 'time-outline'} size={18} color={tone} />
              <Text variant="button" weight="bold" color={tone}>
                {t('common.minutes', { minutes: waitingMinutes })}
              </Text>
            </Row>
          </Row>
          <Text variant="caption" weight="medium" color={tone}>
            {uniq(group.lines.map((line) => getUserName(line.authorId))).join(', ')}
          </Text>
        </Column>
        <Column gap="xs" style={[styles.growing, styles.body]}>
          {pendingLines.some((line) => line.isLateArrival) && (
            <Row style={styles.lateArrival}>
              <Badge tone="gray" icon="cloud-offline" label={t('counter.lateArrival')} />
            </Row>
          )}
          <DividedList>
            {group.lines.map((line) => (
              <BoardLine key={line.id} line={line} actions={actions} />
            ))}
          </DividedList>
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={t('counter.allDelivered')}
            onPress={() => actions.deliverLines(pendingLines.map((line) => ({ line, qty: line.pendingQty })))}
            style={styles.button}
          />
        </Column>
      </Card>
    </DoubleTapGuard>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, padding: 0 },
  header: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  body: { paddingHorizontal: 14, paddingBottom: SPACING.md },
  lateArrival: { paddingTop: SPACING.sm },
  button: { marginTop: 'auto' },
});

import { getWaitingMinutes, type BoardGroup } from '@wimpel/domain/serving/buildBoard';
import { isFilterEmpty } from '@wimpel/domain/serving/servingFilter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Grid } from '@/components/ui/Grid';
import type { DeliveryActions } from '@/hooks/counter/useDeliveries';
import { useServingFilter } from '@/hooks/counter/useServingFilter';
import { useNow } from '@/hooks/useNow';
import { BoardCard } from './BoardCard';

interface BoardProps {
  board: BoardGroup[];
  actions: DeliveryActions;
}

export function Board({ board, actions }: BoardProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { filter } = useServingFilter();
  if (board.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="green"
        title={t('counter.emptyTitle')}
        message={t(isFilterEmpty(filter) ? 'counter.emptyMessage' : 'counter.emptyFilteredMessage')}
      />
    );
  }
  return (
    <Grid
      gap="md"
      items={board}
      minColumnWidth={264}
      renderItem={(group) => (
        <BoardCard group={group} waitingMinutes={getWaitingMinutes(group.pendingSince, nowMs)} actions={actions} />
      )}
    />
  );
}

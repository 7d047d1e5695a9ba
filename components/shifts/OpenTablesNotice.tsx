import { calculateDueCents, isLineDue, selectLines } from '@wimpel/domain/orders/tables';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useFormatMoney } from '@/hooks/useLanguage';

export function OpenTablesNotice({ userId }: { userId: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const lines = selectLines(
    useFestivalView((view) => view.orders),
    (line) => isLineDue(line) && line.authorId === userId,
  );
  if (lines.length === 0) return null;

  const tableNos = uniq(lines.map((line) => line.tableNo)).sort((left, right) => left - right);
  const amount = formatMoney(calculateDueCents(lines));
  return (
    <Notice
      tone="amber"
      message={t('cash.openTables', { count: tableNos.length, tables: tableNos.join(', '), amount })}
    />
  );
}

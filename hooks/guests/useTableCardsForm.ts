import { getGuestPagePath } from '@wimpel/domain/guests/guestLinks';
import {
  tableCardsFormSchema,
  type TableCard,
  type TableCardsRequest,
  type TableCardsValues,
} from '@wimpel/domain/guests/tableCards';
import { compact, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/contexts/AppContext';
import { useClub, useFestival } from '@/hooks/festival/useFestivalView';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { createTableCardsPdf } from '@/services/documents/createTableCardsPdf';
import type { GuestNodeChoice } from './useGuestNode';

interface TableCardsForm {
  form: SchemaForm<TableCardsValues, TableCardsRequest>;
  firstCard: TableCard;
}

export function useTableCardsForm(node: GuestNodeChoice): TableCardsForm {
  const { t } = useTranslation();
  const { adapters } = useAppContext();
  const club = useClub();
  const festival = useFestival();

  const buildCard = (tableNo: number): TableCard => ({
    festivalName: festival.name,
    clubName: club.name,
    tableLabel: t('tables.table'),
    tableNo,
    url: festival.modules.qr ? node.url + getGuestPagePath(club.id, festival.id, tableNo) : null,
    instructions: compact([node.kind === 'onSite' && t('guests.cardWifiHint'), t('guests.cardInvitation')]),
  });

  const form = useSchemaForm({
    schema: tableCardsFormSchema,
    defaultValues: { firstTableNo: '1', lastTableNo: '20', format: 'folded' },
    async onSubmit({ firstTableNo, lastTableNo, format }) {
      const title = `${t('guests.tableCards')} ${festival.name} ${firstTableNo}-${lastTableNo}`;
      const cards = range(firstTableNo, lastTableNo + 1).map(buildCard);
      await adapters.sharePdf(await createTableCardsPdf(title, cards, format));
    },
  });

  const firstTableNo = tableCardsFormSchema.shape.firstTableNo.safeParse(form.watch('firstTableNo')).data;
  return { form, firstCard: buildCard(firstTableNo ?? 1) };
}

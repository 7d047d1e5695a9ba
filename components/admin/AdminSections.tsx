import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllergensAdminRow } from '@/components/allergens/AllergensAdminRow';
import { ExpensesAdminRow } from '@/components/expenses/ExpensesAdminRow';
import { DetailsAdminRow, ModulesAdminRow, StatusAdminRow } from '@/components/festivals/FestivalAdminRows';
import { FiscalAdminRow } from '@/components/fiscal/FiscalAdminRow';
import { TableCardsAdminRow } from '@/components/guests/TableCardsAdminRow';
import { ArchiveAdminRow, ArticlesAdminRow, CategoriesAdminRow } from '@/components/menu/MenuAdminRows';
import { ConnectionAdminRow } from '@/components/nodes/ConnectionAdminRow';
import { PlanAdminRow } from '@/components/plans/PlanAdminRow';
import { PrintersAdminRow } from '@/components/printing/PrintersAdminRow';
import { OwnConsumptionAdminRow, RecipesAdminRow, StockAdminRow } from '@/components/stock/StockAdminRows';
import { TeamAdminRow } from '@/components/team/TeamAdminRow';
import { VouchersAdminRow } from '@/components/vouchers/VouchersAdminRow';
import { AdminSection } from './AdminSection';
import { ClubAdminRow } from './ClubAdminRow';

export function AdminSections(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AdminSection
        title={t('admin.menu')}
        rows={[
          { component: ArticlesAdminRow },
          { component: CategoriesAdminRow },
          { component: AllergensAdminRow },
          { component: ArchiveAdminRow },
        ]}
      />
      <AdminSection
        title={t('admin.festival')}
        rows={[
          { component: TeamAdminRow },
          { component: TableCardsAdminRow },
          { component: VouchersAdminRow, module: 'vouchers' },
          { component: ModulesAdminRow },
          { component: DetailsAdminRow },
          { component: StatusAdminRow },
        ]}
      />
      <AdminSection
        title={t('nodes.equipment')}
        rows={[
          { component: PrintersAdminRow, module: 'printing' },
          { component: ConnectionAdminRow },
          { component: FiscalAdminRow },
        ]}
      />
      <AdminSection
        title={t('stock.adminSection')}
        rows={[
          { component: StockAdminRow, module: 'stock' },
          { component: RecipesAdminRow, module: 'stock' },
          { component: OwnConsumptionAdminRow, module: 'stock' },
          { component: ExpensesAdminRow },
        ]}
      />
      <AdminSection title={t('admin.club')} rows={[{ component: ClubAdminRow }, { component: PlanAdminRow }]} />
    </>
  );
}

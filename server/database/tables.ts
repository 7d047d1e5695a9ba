import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { ChangeTables } from '../changes/tables';
import type { FiscalTables } from '../fiscal/tables';
import type { HistoryTables } from '../history/tables';
import type { NodeTables } from '../nodes/tables';
import type { OrderTables } from '../orders/tables';
import type { PlanTables } from '../plans/tables';
import type { PrintingTables } from '../printing/tables';
import type { ReceiptTables } from '../receipts/tables';
import type { ReportTables } from '../reports/tables';
import type { ReviewTables } from '../review/tables';
import type { SettingTables } from '../settings/tables';
import type { ShiftTables } from '../shifts/tables';
import type { StockTables } from '../stock/tables';
import type { SyncTables } from '../sync/tables';
import type { VoucherTables } from '../vouchers/tables';

export type Tables = AccountTables &
  ChangeTables &
  FiscalTables &
  HistoryTables &
  NodeTables &
  OrderTables &
  PlanTables &
  PrintingTables &
  ReceiptTables &
  ReportTables &
  ReviewTables &
  SettingTables &
  ShiftTables &
  StockTables &
  SyncTables &
  VoucherTables;

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;

/** Queries take a scope, so that none can forget to filter by club. */
export interface ClubScope {
  db: Database;
  clubId: string;
}

export interface FestivalScope extends ClubScope {
  festivalId: string;
}

/** The columns that every row of a festival has. */
export interface FestivalColumns {
  clubId: string;
  festivalId: string;
}

import type { ServerContext } from '../context';
import type { FestivalColumns, FestivalScope } from '../database/tables';
import { runClubWrite, type ClubWrite } from './runClubWrite';

export type FestivalWrite = ClubWrite & FestivalScope;

/** Like `runClubWrite`, for a write within one festival. */
export function runFestivalWrite<Result>(
  context: ServerContext,
  { clubId, festivalId }: FestivalColumns,
  write: (write: FestivalWrite) => Promise<Result>,
): Promise<Result> {
  return runClubWrite(context, { clubId }, (clubWrite) => write({ ...clubWrite, festivalId }));
}

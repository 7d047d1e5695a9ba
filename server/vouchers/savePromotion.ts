import { randomInt } from 'node:crypto';
import { LIMITS } from '@wimpel/domain/common/limits';
import { createShortCode } from '@wimpel/domain/common/shortCodes';
import { isVoucherBatch, type Promotion, type PromotionRequest } from '@wimpel/domain/vouchers/promotion';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { findSetting, listFestivalSettings } from '../settings/settingQueries';
import { saveFormEdit } from '../settings/writeSettings';

const GENERATED_CODE_LENGTH = 8;

function generateCodes(batchSize: number, existingCodes: Set<string>): string[] {
  const codes = new Set<string>();
  while (codes.size < batchSize) {
    const code = createShortCode(GENERATED_CODE_LENGTH, randomInt);
    if (!existingCodes.has(code)) codes.add(code);
  }
  return [...codes];
}

async function createCodes(write: FestivalWrite, source: PromotionRequest['codeSource']): Promise<string[]> {
  const promotions = await listFestivalSettings(write, 'promotion');
  const existingCodes = new Set(promotions.flatMap((promotion) => promotion.codes));
  if ('code' in source && existingCodes.has(source.code)) {
    throw new HttpError('voucherCodeTaken', `code ${source.code} belongs to another promotion`, 'code');
  }

  const codes = 'code' in source ? [source.code] : generateCodes(source.batchSize, existingCodes);
  const { promotionsPerFestival, vouchersPerFestival } = LIMITS;
  if (promotions.length >= promotionsPerFestival || existingCodes.size + codes.length > vouchersPerFestival) {
    throw new HttpError(
      'tooManyVouchers',
      `a festival has at most ${promotionsPerFestival} promotions and ${vouchersPerFestival} codes`,
    );
  }
  return codes;
}

/** Codes are created once, so a repeated request returns the same batch. */
export async function savePromotion(
  write: FestivalWrite,
  id: string,
  { expectedUpdatedAt, codeSource, ...fields }: PromotionRequest,
): Promise<Promotion> {
  const current = await findSetting(write, 'promotion', id);
  const codes = current?.codes ?? (await createCodes(write, codeSource));
  const maxUses = 'code' in codeSource && !isVoucherBatch({ codes }) ? codeSource.maxUses : 1;
  return saveFormEdit(
    write,
    { ...fields, type: 'promotion', id, festivalId: write.festivalId, isArchived: false, codes, maxUses },
    expectedUpdatedAt,
  );
}

import type { Review, ReviewItem } from '@wimpel/domain/review/reviewItem';
import type { Stamped } from '@wimpel/domain/sync/records';
import type { FestivalColumns } from '../database/tables';

export interface ReviewTables {
  conflicts: FestivalColumns & { subjectId: string; key: string; occurredAt: string; item: ReviewItem };
  reviews: FestivalColumns & Pick<Stamped<Review>, 'id' | 'itemKey' | 'authorId' | 'createdAt'>;
}

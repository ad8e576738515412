import type { MONTH_COUNTS } from '@/domain/billing-cycle';
import type { BuiltInCategoryId } from '@/domain/category';

/** Records and backups store `id`, so it must stay the same when a service is renamed. */
type ServiceRow = [id: string, name: string, cycleKind: keyof typeof MONTH_COUNTS, color: string];

/** Within a category, the best-known services come first and win ties in a search. */
export type ServiceTable = Partial<Record<BuiltInCategoryId, ServiceRow[]>>;

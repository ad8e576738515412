import { parseImportFile } from '@/domain/import/import-parser';
import type { ImportOptions, ImportResult } from '@/domain/import/import-types';

import { TODAY } from './subscription-builder';

export const LIST_HEADER = 'Name,Price,Cycle,Next renewal';

/** Parses `lines` as a phone set to euros and English number formats would. */
export function parseLines(
  lines: readonly string[],
  options?: Partial<ImportOptions>,
): ImportResult {
  return parseImportFile(lines.join('\n'), {
    defaultCurrency: 'EUR',
    groupingSeparator: ',',
    today: TODAY,
    ...options,
  });
}

import type { Formatters } from './formatters';
import { useLocalization } from './use-localization';

export function useFormatters(): Formatters {
  return useLocalization().formatters;
}

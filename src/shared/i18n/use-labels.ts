import { createLabels, type Labels } from './labels';
import { useLocalization } from './use-localization';

export function useLabels(): Labels {
  return createLabels(useLocalization());
}

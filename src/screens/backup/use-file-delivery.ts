import { useTranslation } from 'react-i18next';

import type { TextFile } from '@/services/files/file-service';
import { showToast } from '@/shared/ui/toast';
import { useServices } from '@/stores/app-context';

export type DeliveryMethod = 'save' | 'share';
type DeliveryStatus = 'saved' | 'shared' | 'canceled' | 'failed';

/** Returns the function that saves or shares a file. A failure shows its toast. */
export function useFileDelivery(): (
  file: TextFile,
  method: DeliveryMethod,
) => Promise<DeliveryStatus> {
  const { t } = useTranslation('backup');
  const { files } = useServices();

  return async (file, method) => {
    try {
      if (method === 'save') return await files.saveTextFile(file);
      await files.shareTextFile(file);
      return 'shared';
    } catch {
      showToast({ tone: 'error', message: t(`export.${method}Failed`) });
      return 'failed';
    }
  };
}

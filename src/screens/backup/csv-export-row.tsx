import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createCsvExport } from '@/domain/export/csv-export';
import { yieldToUi } from '@/features/yield-to-ui';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { useTheme } from '@/shared/theme/use-theme';
import { Button } from '@/shared/ui/button';
import { ListRow } from '@/shared/ui/list-row';
import { Sheet } from '@/shared/ui/sheet';
import { showToast } from '@/shared/ui/toast';
import { useAppContext } from '@/stores/app-context';

import { useFileDelivery, type DeliveryMethod } from './use-file-delivery';

export function CsvExportRow(): ReactElement {
  const { t } = useTranslation('backup');
  const { colors } = useTheme();
  const { dataStore } = useAppContext();
  const { getCategoryName } = useLabels();
  const { decimalSeparator } = useFormatters();
  const deliverFile = useFileDelivery();
  const [step, setStep] = useState<'idle' | 'choosing' | 'exporting'>('idle');

  async function exportCsv(method: DeliveryMethod): Promise<void> {
    setStep('exporting');
    await yieldToUi();
    const { today, timeZone, ...data } = dataStore.getState();
    const text = createCsvExport(data, { getCategoryName, decimalSeparator, timeZone });
    const name = `foredue-subscriptions-${today}.csv`;
    const status = await deliverFile({ name, mimeType: 'text/csv', text }, method);
    if (status === 'saved') showToast({ message: t('spreadsheet.saved') });
    setStep('idle');
  }

  const isExporting = step === 'exporting';
  return (
    <>
      <ListRow
        icon="grid"
        label={t('spreadsheet.export')}
        description={t('spreadsheet.exportDescription')}
        right={isExporting ? <ActivityIndicator color={colors.accent} /> : undefined}
        onPress={isExporting ? undefined : () => setStep('choosing')}
      />
      <Sheet
        isOpen={step === 'choosing'}
        onClose={() => setStep('idle')}
        title={t('spreadsheet.export')}
        message={t('spreadsheet.exportMessage')}
      >
        <View className="gap-2 pt-1">
          <Button icon="folder" label={t('export.save')} onPress={() => exportCsv('save')} />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('export.share')}
            onPress={() => exportCsv('share')}
          />
        </View>
      </Sheet>
    </>
  );
}

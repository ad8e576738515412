import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/features/discard-guard/discard-sheet';
import { useDiscardGuard } from '@/features/discard-guard/use-discard-guard';
import { useCloseScreen } from '@/features/use-close-screen';
import { useWrite } from '@/features/use-write';
import { playHaptic } from '@/shared/theme/haptics';
import { Button } from '@/shared/ui/button';
import { Field } from '@/shared/ui/field';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { showToast } from '@/shared/ui/toast';
import { useData } from '@/stores/app-context';
import { FormLayout } from '@/widgets/form-layout';
import { OffsetPicker } from '@/widgets/offset-picker/offset-picker';

import { ExampleSchedule } from './example-schedule';

export function DefaultOffsetsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const closeScreen = useCloseScreen();
  const { runWrite, isWriting } = useWrite();
  const storedOffsets = useData((state) => state.settings.defaultOffsets);
  const updateSettings = useData((state) => state.updateSettings);
  const [offsets, setOffsets] = useState(storedOffsets);
  const { sheetProps, leaveScreen } = useDiscardGuard(offsets.join() !== storedOffsets.join());

  async function saveOffsets(): Promise<void> {
    if (!(await runWrite(() => updateSettings({ defaultOffsets: offsets })))) return;
    playHaptic('success');
    showToast({ message: t('defaultOffsets.saved') });
    leaveScreen();
  }

  return (
    <Screen>
      <StackHeader title={t('defaultOffsets.title')} onBack={closeScreen} />
      <FormLayout
        footer={
          <Button
            label={t('common:save')}
            onPress={saveOffsets}
            isLoading={isWriting}
            className="grow"
          />
        }
      >
        <Field label={t('defaultOffsets.label')} hint={t('defaultOffsets.note')} className="py-2">
          <OffsetPicker offsets={offsets} onChange={setOffsets} />
        </Field>
        <ExampleSchedule offsets={offsets} />
      </FormLayout>
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}

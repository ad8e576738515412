import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { GradientCard } from '@/shared/ui/gradient-card';
import { IconTile } from '@/shared/ui/icon-tile';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { ScreenFooter } from '@/shared/ui/screen-footer';

interface ImportIntroProps {
  isPicking: boolean;
  onPick: () => void;
}

const FORMATS = [
  { format: 'spreadsheet', icon: 'grid' },
  { format: 'wallos', icon: 'wallet' },
  { format: 'subtrackr', icon: 'list' },
  { format: 'recurringExpenseTracker', icon: 'repeat' },
  { format: 'foredue', icon: 'document-text' },
] as const;

export function ImportIntro({ isPicking, onPick }: ImportIntroProps): ReactElement {
  const { t } = useTranslation('importing');

  return (
    <>
      <ScrollView contentContainerClassName="gap-5 px-gutter pb-5">
        <GradientCard className="gap-3">
          <IconTile icon="download" />
          <View className="gap-1">
            <AppText role="heading" variant="headline">
              {t('intro.title')}
            </AppText>
            <AppText tone="muted">{t('intro.message')}</AppText>
          </View>
        </GradientCard>
        <ListGroup title={t('intro.formats')} footer={t('intro.privacy')}>
          {FORMATS.map(({ format, icon }) => (
            <ListRow
              key={format}
              icon={icon}
              label={t(`formats.${format}.name`)}
              description={t(`formats.${format}.description`)}
            />
          ))}
        </ListGroup>
      </ScrollView>
      <ScreenFooter>
        <Button
          icon="folder-open"
          label={t('choose')}
          isLoading={isPicking}
          onPress={onPick}
          className="grow"
        />
      </ScreenFooter>
    </>
  );
}

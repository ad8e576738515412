import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { useCloseScreen } from '@/features/use-close-screen';
import { AppText } from '@/shared/ui/app-text';
import { GradientCard } from '@/shared/ui/gradient-card';
import type { IconName } from '@/shared/ui/icon';
import { IconTile } from '@/shared/ui/icon-tile';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';

interface TopicRowProps {
  topic: keyof typeof TOPIC_ICONS;
}

const TOPIC_ICONS = {
  tracking: 'eye-off',
  accounts: 'card',
  permissions: 'hand-left',
  cloud: 'cloud-offline',
  transfer: 'swap-horizontal',
  encryption: 'key',
  files: 'document-text',
  lockScreen: 'notifications',
} satisfies Record<string, IconName>;

const CREDITS = [
  { usage: 'logos', source: 'Simple Icons', license: 'CC0 1.0' },
  { usage: 'currencyNames', source: 'Unicode CLDR', license: 'Unicode v3' },
  { usage: 'typeface', source: 'Inter', license: 'SIL OFL 1.1' },
  { usage: 'icons', source: 'Ionicons', license: 'MIT' },
] as const;

function TopicRow({ topic }: TopicRowProps): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <View accessible className="flex-row gap-3 p-3.5">
      <IconTile icon={TOPIC_ICONS[topic]} size={32} />
      <View className="flex-1 gap-0.5">
        <AppText weight="medium">{t(`privacy.${topic}.title`)}</AppText>
        <AppText variant="caption" tone="muted">
          {t(`privacy.${topic}.text`)}
        </AppText>
      </View>
    </View>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const closeScreen = useCloseScreen();
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <StackHeader title={t('privacy.title')} onBack={closeScreen} />
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <View className="gap-5 px-gutter">
          <GradientCard>
            <IconTile icon="lock-closed" size={48} />
            <AppText role="heading" variant="headline" className="pb-1.5 pt-3">
              {t('privacy.headline')}
            </AppText>
            <AppText tone="muted">{t('privacy.introduction')}</AppText>
          </GradientCard>
          <ListGroup title={t('privacy.promisesTitle')}>
            <TopicRow topic="tracking" />
            <TopicRow topic="accounts" />
            <TopicRow topic="permissions" />
          </ListGroup>
          <ListGroup title={t('privacy.factsTitle')}>
            <TopicRow topic="cloud" />
            {Platform.OS === 'android' && <TopicRow topic="transfer" />}
            <TopicRow topic="encryption" />
            <TopicRow topic="files" />
            <TopicRow topic="lockScreen" />
          </ListGroup>
          <ListGroup title={t('privacy.creditsTitle')} footer={t('privacy.trademarks')}>
            {CREDITS.map(({ usage, source, license }) => (
              <ListRow
                key={usage}
                label={source}
                value={license}
                description={t(`privacy.credits.${usage}`)}
              />
            ))}
          </ListGroup>
        </View>
      </ScrollView>
    </Screen>
  );
}

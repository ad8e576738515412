import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { searchServices, type CatalogService } from '@/domain/catalog/service-catalog';
import { playHaptic } from '@/shared/theme/haptics';
import { AppText } from '@/shared/ui/app-text';
import { BrandTile } from '@/shared/ui/brand-tile';
import { ChipRow } from '@/shared/ui/chip-row';

interface ServiceSuggestionsProps {
  query: string;
  onSelect: (service: CatalogService) => void;
}

const SUGGESTION_LIMIT = 6;

/** One scrolling row, so that the price stays in view above the keyboard. */
export function ServiceSuggestions({
  query,
  onSelect,
}: ServiceSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('form');
  const services = searchServices(query, SUGGESTION_LIMIT);
  if (services.length === 0) return null;

  return (
    <View className="pt-3">
      <ChipRow role="group" label={t('name.suggestions')}>
        {services.map((service) => (
          <Pressable
            key={service.id}
            role="button"
            aria-label={service.name}
            onPress={() => {
              playHaptic('light');
              onSelect(service);
            }}
            className="min-h-touch flex-row items-center gap-2 rounded-field bg-raised py-1 pl-2 pr-3.5 active:opacity-70"
          >
            <BrandTile service={service} size={28} />
            <AppText variant="caption" weight="semibold">
              {service.name}
            </AppText>
          </Pressable>
        ))}
      </ChipRow>
    </View>
  );
}

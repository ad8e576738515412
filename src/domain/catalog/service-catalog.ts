import type { BillingCycle } from '@/domain/billing-cycle';
import type { BuiltInCategoryId } from '@/domain/category';
import { normalizeSearchText } from '@/domain/text';

import { LIFESTYLE_SERVICES } from './lifestyle-services';
import { MEDIA_SERVICES } from './media-services';
import type { ServiceTable } from './service-table';
import { TECHNOLOGY_SERVICES } from './technology-services';
import { TELECOM_SERVICES } from './telecom-services';

export interface CatalogService {
  id: string;
  name: string;
  categoryId: BuiltInCategoryId;
  /** The cycle that the service usually bills on. */
  cycle: BillingCycle;
  /** The brand color, as `#RRGGBB`. */
  color: string;
}

const WORD_SEPARATORS = /[\s.-]+/g;
/** A shorter query inside a word matches too many unrelated names. */
const MIN_INFIX_LENGTH = 3;

function listServices(table: ServiceTable): CatalogService[] {
  return (Object.keys(table) as BuiltInCategoryId[]).flatMap((categoryId) =>
    (table[categoryId] ?? []).map(([id, name, kind, color]) => ({
      id,
      name,
      categoryId,
      cycle: { kind },
      color,
    })),
  );
}

/** Gives "Disney+" and "disney plus", or "T-Mobile" and "t mobile", the same key. */
function getNameKey(name: string): string {
  return normalizeSearchText(name).replaceAll('+', ' plus').replace(WORD_SEPARATORS, ' ').trim();
}

export const CATALOG_SERVICES: readonly CatalogService[] = [
  MEDIA_SERVICES,
  TECHNOLOGY_SERVICES,
  LIFESTYLE_SERVICES,
  TELECOM_SERVICES,
].flatMap(listServices);

const servicesById = new Map(CATALOG_SERVICES.map((service) => [service.id, service]));
const servicesByNameKey = new Map(
  CATALOG_SERVICES.map((service) => [getNameKey(service.name), service]),
);

/** Returns a lower number for a better match, or null when `nameKey` does not match. */
function getMatchRank(nameKey: string, queryKey: string): number | null {
  if (nameKey === queryKey) return 0;
  if (nameKey.startsWith(queryKey)) return 1;
  if (nameKey.includes(` ${queryKey}`)) return 2;
  const compactQuery = queryKey.replaceAll(' ', '');
  const isInfix =
    compactQuery.length >= MIN_INFIX_LENGTH && nameKey.replaceAll(' ', '').includes(compactQuery);
  return isInfix ? 3 : null;
}

export function searchServices(query: string, limit: number): CatalogService[] {
  const queryKey = getNameKey(query);
  if (queryKey === '') return [];

  const matches: { service: CatalogService; rank: number }[] = [];
  for (const [nameKey, service] of servicesByNameKey) {
    const rank = getMatchRank(nameKey, queryKey);
    if (rank !== null) matches.push({ service, rank });
  }
  return matches
    .sort((left, right) => left.rank - right.rank)
    .slice(0, limit)
    .map(({ service }) => service);
}

export function findServiceById(serviceId: string | null): CatalogService | undefined {
  return serviceId === null ? undefined : servicesById.get(serviceId);
}

export function findServiceByName(name: string): CatalogService | undefined {
  return servicesByNameKey.get(getNameKey(name));
}

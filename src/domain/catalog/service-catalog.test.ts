import { createBuiltInCategories } from '@/domain/category';

import {
  CATALOG_SERVICES,
  findServiceById,
  findServiceByName,
  searchServices,
} from './service-catalog';

function searchNames(query: string, limit = 10): string[] {
  return searchServices(query, limit).map((service) => service.name);
}

describe('catalog data', () => {
  it('covers every built-in category', () => {
    const categoryIds = new Set(CATALOG_SERVICES.map((service) => service.categoryId));

    expect(categoryIds).toEqual(new Set(createBuiltInCategories().map(({ id }) => id)));
  });

  it('has a unique id for each service', () => {
    expect(CATALOG_SERVICES.filter((service) => findServiceById(service.id) !== service)).toEqual(
      [],
    );
  });

  it('has a unique name for each service', () => {
    expect(
      CATALOG_SERVICES.filter((service) => findServiceByName(service.name) !== service),
    ).toEqual([]);
  });

  it('writes every color as #RRGGBB', () => {
    expect(CATALOG_SERVICES.filter(({ color }) => !/^#[0-9A-F]{6}$/.test(color))).toEqual([]);
  });
});

describe('searchServices', () => {
  it('ignores case and accents', () => {
    expect(searchNames('EL PAIS')).toEqual(['El País']);
  });

  it('ranks an exact name before longer names', () => {
    expect(searchNames('movistar')).toEqual(['Movistar', 'Movistar Plus+']);
  });

  it('ranks a prefix of the name before a prefix of a later word', () => {
    expect(searchNames('prime')).toEqual(['Prime Video', 'Amazon Prime']);
  });

  it('ranks a prefix of a word before a match inside a word', () => {
    expect(searchNames('vpn', 2)).toEqual(['Proton VPN', 'NordVPN']);
  });

  it('finds a name that is typed with other spacing', () => {
    expect(searchNames('chat gpt')).toEqual(['ChatGPT']);
  });

  it('does not match a two-letter query inside a word', () => {
    expect(searchNames('tf')).toEqual([]);
  });

  it('returns at most the limit', () => {
    expect(searchNames('a', 3)).toHaveLength(3);
  });

  it.each(['', '  ', '.*', 'City Gym'])('finds nothing for %j', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});

describe('findServiceByName', () => {
  it.each([
    [' netflix ', 'netflix'],
    ['Disney Plus', 'disney-plus'],
    ['t mobile', 't-mobile'],
  ])('resolves %j to %s', (name, expectedId) => {
    expect(findServiceByName(name)?.id).toBe(expectedId);
  });

  it('does not accept part of a name', () => {
    expect(findServiceByName('Net')).toBeUndefined();
  });
});

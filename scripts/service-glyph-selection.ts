import * as simpleIcons from 'simple-icons';

import { CATALOG_SERVICES } from '../src/domain/catalog/service-catalog';

/**
 * Services whose Simple Icons slug is not their id without hyphens. Null marks an icon of another
 * brand with the same name (spectrum), or a wordmark that is illegible in a tile.
 */
const SLUG_OVERRIDES: Record<string, string | null> = {
  'apple-fitness-plus': 'apple',
  'apple-news-plus': 'apple',
  'apple-one': 'apple',
  'applecare-plus': 'apple',
  'chess-com': 'chessdotcom',
  dashpass: 'doordash',
  'deliveroo-plus': 'deliveroo',
  'der-spiegel': null,
  'discord-nitro': 'discord',
  'ea-play': 'ea',
  'fitbit-premium': 'fitbit',
  'geforce-now': 'nvidia',
  'github-copilot': 'github',
  'google-one': 'google',
  'google-play-pass': 'googleplay',
  'google-workspace': 'google',
  'humble-choice': 'humblebundle',
  'icloud-plus': 'icloud',
  'movistar-plus': 'movistar',
  'norton-360': 'norton',
  'obsidian-sync': 'obsidian',
  ovhcloud: 'ovh',
  'playstation-plus': 'playstation',
  'plex-pass': 'plex',
  'rtl-plus': 'rtl',
  'samsung-care-plus': 'samsung',
  spectrum: null,
  't-mobile': 'deutschetelekom',
  'telegram-premium': 'telegram',
  telekom: 'deutschetelekom',
  'the-guardian': null,
  'the-new-york-times': 'newyorktimes',
  'uber-one': 'uber',
  'ubisoft-plus': 'ubisoft',
  'wordpress-com': 'wordpress',
  'youtube-premium': 'youtube',
  'youtube-tv': 'youtube',
};

function getIconSlug(serviceId: string): string | null {
  const override = SLUG_OVERRIDES[serviceId];
  return override === undefined ? serviceId.replaceAll('-', '') : override;
}

/** Simple Icons is CC0, except for the icons that name a license of their own. */
function isPublicDomain({ license }: simpleIcons.SimpleIcon): boolean {
  return license === undefined || license.type === 'CC0-1.0';
}

/** Returns the SVG path of each catalog service that has a usable icon, by service id. */
export function selectServiceGlyphs(): Record<string, string> {
  const pathsBySlug = new Map<string | null, string>(
    Object.values(simpleIcons)
      .filter(isPublicDomain)
      .map((icon) => [icon.slug, icon.path]),
  );
  return Object.fromEntries(
    CATALOG_SERVICES.flatMap(({ id }) => {
      const path = pathsBySlug.get(getIconSlug(id));
      return path === undefined ? [] : [[id, path]];
    }),
  );
}

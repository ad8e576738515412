import type { ColumnRole } from './column-roles';
import type { ImportFormat } from './import-types';

/** What a known exporter's table needs beyond the general rules. Headers are in lower case. */
interface TableFormat {
  format: ImportFormat;
  identifyingHeaders: string[];
  rolesByHeader: ReadonlyMap<string, ColumnRole>;
  cleanCell: (header: string, text: string) => string;
}

export const WALLOS_EMPTY_CATEGORY = 'No category';

/** What PHP's `htmlspecialchars` writes. */
const HTML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#039;': "'",
};
const HTML_ENTITY_PATTERN = new RegExp(Object.keys(HTML_ENTITIES).join('|'), 'g');

const WALLOS: TableFormat = {
  format: 'wallos',
  identifyingHeaders: ['payment cycle', 'next payment', 'paid by'],
  rolesByHeader: new Map([
    ['renewal', 'extraNotes'],
    ['paid by', 'extraNotes'],
    ['cancellation date', 'cancelDeadline'],
    ['active', 'status'],
    ['state', 'ignored'],
    ['notifications', 'ignored'],
  ]),
  cleanCell: (header, text) => {
    if (header === 'category' && text === WALLOS_EMPTY_CATEGORY) return '';
    if (header === 'renewal' && text === 'Automatic') return '';
    return text.replace(HTML_ENTITY_PATTERN, (entity) => HTML_ENTITIES[entity] ?? entity);
  },
};

/** The values that SubTrackr writes for a field that was never set. */
const SUBTRACKR_DEFAULTS = new Map([
  ['autopay', 'unknown'],
  ['usage', 'none'],
  ['to cancel', 'false'],
]);

const SUBTRACKR: TableFormat = {
  format: 'subtrackr',
  identifyingHeaders: ['schedule', 'renewal date', 'usage', 'created at'],
  rolesByHeader: new Map([
    ['id', 'ignored'],
    ['schedule interval', 'ignored'],
    ['created at', 'ignored'],
    ['to cancel reminder days', 'ignored'],
    ['autopay', 'extraNotes'],
    ['usage', 'extraNotes'],
    ['to cancel', 'extraNotes'],
  ]),
  cleanCell: (header, text) => (SUBTRACKR_DEFAULTS.get(header) === text.toLowerCase() ? '' : text),
};

const SPREADSHEET: TableFormat = {
  format: 'spreadsheet',
  identifyingHeaders: [],
  rolesByHeader: new Map([
    ['#', 'ignored'],
    ['id', 'ignored'],
  ]),
  cleanCell: (_, text) => text,
};

const FOREDUE: TableFormat = {
  ...SPREADSHEET,
  format: 'foredue',
  identifyingHeaders: ['anchor day', 'catalog id'],
};

export function detectTableFormat(lowerCaseHeaders: readonly string[]): TableFormat {
  const knownFormat = [WALLOS, SUBTRACKR, FOREDUE].find(({ identifyingHeaders }) =>
    identifyingHeaders.every((header) => lowerCaseHeaders.includes(header)),
  );
  return knownFormat ?? SPREADSHEET;
}

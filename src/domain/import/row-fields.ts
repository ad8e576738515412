import type { z } from 'zod/v3';

import { createCustomCycle, getCustomCount } from '@/domain/billing-cycle';
import { MAX_CATEGORY_NAME_LENGTH } from '@/domain/category';
import { parseCount } from '@/domain/count-parser';
import type { NoticePeriod } from '@/domain/subscription';
import { subscriptionShape } from '@/domain/subscription-schema';
import { isWithinLength } from '@/domain/text';

import type { ImportField } from './column-roles';
import { parseInterval } from './cycle-parser';
import type { ImportedSubscription } from './import-types';
import type { RowContext } from './row-context';
import type { SourceRow } from './source';
import { isPlaceholder } from './vocabulary';

type OptionalFields = Pick<
  ImportedSubscription,
  'reminderOffsets' | 'reminderTime' | 'paymentMethod' | 'shareCount' | 'noticePeriod'
>;

const CATEGORY_SEPARATOR = ' / ';

/** A value that `parseText` cannot read goes to the notes, and does not reject the row. */
export function readOptionalField<Value>(
  row: SourceRow,
  field: ImportField,
  context: RowContext,
  parseText: (text: string) => Value | null | undefined,
): Value | null {
  const cell = row.cells[field];
  if (!cell || cell.text === '') return null;
  const value = parseText(cell.text) ?? null;
  if (value === null && !isPlaceholder(cell.text)) context.unusedCells.push(cell);
  return value;
}

function parseWithSchema<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  value: unknown,
): Value | undefined {
  return schema.safeParse(value).data;
}

function parseOffsets(text: string): number[] | undefined {
  if (text.toLowerCase() === 'none') return [];
  if (!/^\d[\d\s,;|]*(?:days?)?(?: before)?$/i.test(text)) return undefined;
  return parseWithSchema(subscriptionShape.reminderOffsets, [
    ...new Set(text.match(/\d+/g)?.map(Number)),
  ]);
}

/** Spreadsheets rewrite "09:00" as "9:00" or "09:00:00". */
function parseTime(text: string): string | undefined {
  const time = /^(\d{1,2}:\d{2})(?::00)?$/.exec(text)?.[1];
  return parseWithSchema(subscriptionShape.reminderTime, time?.padStart(5, '0'));
}

/** A bare number counts days, unless `header` names another unit as in "Notice (months)". */
function parseNoticePeriod(text: string, header: string): NoticePeriod | null | undefined {
  const headerUnit = /\(([^()]*)\)/.exec(header)?.[1] ?? 'days';
  const interval = parseInterval(/^\d+$/.test(text) ? `${text} ${headerUnit}` : text);
  if (!interval) return undefined;
  const cycle = createCustomCycle(interval);
  const unit = cycle.kind === 'customDays' ? 'days' : 'months';
  return parseWithSchema(subscriptionShape.noticePeriod, { unit, count: getCustomCount(cycle) });
}

export function parseDayOfMonth(text: string): number | null {
  const day = parseCount(text);
  return day !== null && day >= 1 && day <= 31 ? day : null;
}

/** A record has one category, so of a tracker's "A / B" the first is used and the rest noted. */
export function readCategoryName(row: SourceRow, context: RowContext): string | null {
  const cell = row.cells.category;
  if (!cell) return null;
  const isList = context.format === 'wallos' || context.format === 'recurringExpenseTracker';
  const [firstName = ''] = isList ? cell.text.split(CATEGORY_SEPARATOR) : [cell.text];
  if (context.format !== 'foredue' && isPlaceholder(firstName)) return '';
  const name = isWithinLength(firstName, MAX_CATEGORY_NAME_LENGTH) ? firstName : '';
  if (name !== cell.text) context.unusedCells.push(cell);
  return name;
}

export function readOptionalFields(
  row: SourceRow,
  hasDeadline: boolean,
  context: RowContext,
): OptionalFields {
  const { paymentMethod, shareCount } = subscriptionShape;
  const noticeCell = row.cells.noticePeriod;
  return {
    reminderOffsets: readOptionalField(row, 'reminderOffsets', context, parseOffsets),
    reminderTime: readOptionalField(row, 'reminderTime', context, parseTime),
    paymentMethod:
      readOptionalField(row, 'paymentMethod', context, (text) =>
        parseWithSchema(paymentMethod, text),
      ) ?? '',
    shareCount:
      readOptionalField(row, 'shareCount', context, (text) =>
        parseWithSchema(shareCount, parseCount(text)),
      ) ?? 1,
    noticePeriod:
      !noticeCell || noticeCell.text === '0'
        ? null
        : readOptionalField(row, 'noticePeriod', context, (text) =>
            hasDeadline ? null : parseNoticePeriod(text, noticeCell.header),
          ),
  };
}

import type { z } from 'zod/v3';

import { getCategoryNameKey, type Category } from '@/domain/category';
import type { Subscription } from '@/domain/subscription';
import { LIMITS } from '@/domain/subscription-schema';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
  type BackupError,
  type BackupResult,
  type ProgressReporter,
  type RecordLocation,
} from './backup';
import { categoryRecordSchema, envelopeSchema, subscriptionRecordSchema } from './backup-schema';

interface RecordRules<Entity> {
  kind: RecordLocation['kind'];
  schema: z.ZodType<Entity, z.ZodTypeDef, unknown>;
  /** The field by which a well-formed `entity` conflicts with the rest of the file, if any. */
  findConflictingField: (entity: Entity) => string | null;
}

const RECORDS_PER_PROGRESS_REPORT = 200;
const FILE_SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;

function createFailure(error: BackupError): BackupResult<never> {
  return { success: false, error };
}

function readProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function getFieldPath({ issues }: z.ZodError): string {
  return issues[0]?.path.join('.') ?? '';
}

function parseJson(text: string): BackupResult<unknown> {
  if (text.trim() === '') return createFailure({ code: 'empty' });
  try {
    return { success: true, value: JSON.parse(text) };
  } catch {
    const prefix = text.slice(0, 200).replace(/\s/g, '').slice(0, FILE_SIGNATURE.length);
    return createFailure({ code: FILE_SIGNATURE.startsWith(prefix) ? 'truncated' : 'foreign' });
  }
}

function findHeaderError(document: unknown): BackupError | null {
  if (readProperty(document, 'format') !== BACKUP_FORMAT) return { code: 'foreign' };
  const version = readProperty(document, 'version');
  if (version === BACKUP_VERSION) return null;
  if (typeof version === 'number' && version > BACKUP_VERSION) return { code: 'newerVersion' };
  return { code: 'invalid', record: null, fieldPath: 'version' };
}

function locateRecord(
  kind: RecordLocation['kind'],
  record: unknown,
  index: number,
): RecordLocation {
  const name = readProperty(record, 'name');
  const shortName = typeof name === 'string' ? name.trim().slice(0, LIMITS.nameLength) : '';
  return { kind, position: index + 1, name: shortName || null };
}

async function parseRecords<Entity extends { id: string }>(
  records: readonly unknown[],
  { kind, schema, findConflictingField }: RecordRules<Entity>,
  reportProgress?: ProgressReporter,
): Promise<BackupResult<Entity[]>> {
  const entitiesById = new Map<string, Entity>();
  for (const [index, record] of records.entries()) {
    if (index % RECORDS_PER_PROGRESS_REPORT === 0) await reportProgress?.(index / records.length);
    const createFieldFailure = (fieldPath: string): BackupResult<never> =>
      createFailure({ code: 'invalid', record: locateRecord(kind, record, index), fieldPath });

    const { success, data: entity, error } = schema.safeParse(record);
    if (!success) return createFieldFailure(getFieldPath(error));
    const conflictingField = entitiesById.has(entity.id) ? 'id' : findConflictingField(entity);
    if (conflictingField) return createFieldFailure(conflictingField);
    entitiesById.set(entity.id, entity);
  }
  return { success: true, value: [...entitiesById.values()] };
}

function createCategoryRules(): RecordRules<Category> {
  const nameKeys = new Set<string>();
  return {
    kind: 'category',
    schema: categoryRecordSchema,
    findConflictingField: ({ name }) => {
      if (name === null) return null;
      const nameKey = getCategoryNameKey(name);
      if (nameKeys.has(nameKey)) return 'name';
      nameKeys.add(nameKey);
      return null;
    },
  };
}

function createSubscriptionRules(categories: readonly Category[]): RecordRules<Subscription> {
  const categoryIds = new Set(categories.map(({ id }) => id));
  return {
    kind: 'subscription',
    schema: subscriptionRecordSchema,
    findConflictingField: ({ categoryId }) =>
      categoryId === null || categoryIds.has(categoryId) ? null : 'categoryId',
  };
}

/** Validates the whole file, and stops at its first error. Unknown fields are dropped. */
export async function parseBackup(
  text: string,
  reportProgress?: ProgressReporter,
): Promise<BackupResult<Backup>> {
  const json = parseJson(text);
  if (!json.success) return json;
  const headerError = findHeaderError(json.value);
  if (headerError) return createFailure(headerError);

  const { success, data: envelope, error } = envelopeSchema.safeParse(json.value);
  if (!success) {
    return createFailure({ code: 'invalid', record: null, fieldPath: getFieldPath(error) });
  }
  const categories = await parseRecords(envelope.categories, createCategoryRules());
  if (!categories.success) return categories;
  const subscriptionRules = createSubscriptionRules(categories.value);
  const subscriptions = await parseRecords(
    envelope.subscriptions,
    subscriptionRules,
    reportProgress,
  );
  if (!subscriptions.success) return subscriptions;
  return {
    success: true,
    value: { ...envelope, categories: categories.value, subscriptions: subscriptions.value },
  };
}

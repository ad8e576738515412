import type { ColumnRole } from './column-roles';

type RolesByColumnIndex = Record<number, ColumnRole>;

const REPEATABLE_ROLES: readonly ColumnRole[] = [
  'price',
  'extraNotes',
  'extraCancelInfo',
  'ignored',
];

/** A role that only one column can have is removed from the column that had it. */
export function assignColumnRole(
  columnRoles: RolesByColumnIndex,
  columnIndex: number,
  role: ColumnRole,
): RolesByColumnIndex {
  const keptEntries = Object.entries(columnRoles).filter(
    ([, otherRole]) => otherRole !== role || REPEATABLE_ROLES.includes(role),
  );
  return { ...Object.fromEntries(keptEntries), [columnIndex]: role };
}

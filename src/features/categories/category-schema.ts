import { z } from 'zod/v3';

import { findCategoryNameError, getCategoryNameKey } from '@/domain/category';

export interface CategoryValues {
  name: string;
  color: string;
}

/**
 * The message of a name issue is a `CategoryNameErrorCode`. `currentName` is always free, because a
 * change of language can give a built-in category the name of one of the user's.
 */
export function createCategorySchema(
  existingNames: readonly string[],
  currentName: string,
): z.ZodType<CategoryValues, z.ZodTypeDef, CategoryValues> {
  const currentKey = getCategoryNameKey(currentName);
  const otherNames = existingNames.filter((name) => getCategoryNameKey(name) !== currentKey);

  return z.object({
    name: z
      .string()
      .trim()
      .superRefine((name, context) => {
        const errorCode = findCategoryNameError(name, otherNames);
        if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
      }),
    color: z.string(),
  });
}

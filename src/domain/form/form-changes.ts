import { addBillingCycle, isRecurringCycle } from '../billing-cycle';
import {
  findServiceById,
  findServiceByName,
  type CatalogService,
} from '../catalog/service-catalog';
import type { Category } from '../category';
import { getDayOfMonth, type IsoDate } from '../iso-date';
import { normalizeSearchText } from '../text';
import { readCycle, toCycleValues, type FormValues } from './form-values';

export interface FormEnvironment {
  today: IsoDate;
  categories: readonly Category[];
}

function getDefaultRenewal(values: FormValues, today: IsoDate): IsoDate | null {
  if (values.isTrial) return null;
  if (values.trialEnd !== null) return values.trialEnd;
  const cycle = readCycle(values);
  if (cycle === null) return values.nextRenewal;
  return isRecurringCycle(cycle) ? addBillingCycle(today, cycle, getDayOfMonth(today)) : null;
}

/** The user may have deleted the category that the catalog names. */
function getDefaultCategoryId(
  serviceId: string | null,
  categories: readonly Category[],
): string | null {
  const categoryId = findServiceById(serviceId)?.categoryId;
  return categories.find(({ id }) => id === categoryId)?.id ?? null;
}

/** Recomputes the category and the renewal date, unless the user has picked them. */
export function deriveDefaults(
  values: FormValues,
  { today, categories }: FormEnvironment,
): FormValues {
  return {
    ...values,
    categoryId: values.isCategoryPicked
      ? values.categoryId
      : getDefaultCategoryId(values.serviceId, categories),
    nextRenewal: values.isRenewalPicked ? values.nextRenewal : getDefaultRenewal(values, today),
  };
}

function containsWords(text: string, words: string): boolean {
  return ` ${normalizeSearchText(text)} `.includes(` ${normalizeSearchText(words)} `);
}

/**
 * A picked service stays linked while the name contains it, as in "Spotify Family". Otherwise only
 * an exact name links one, because "Max Fitness" passes through "Max" as it is typed.
 */
export function getNameChanges(values: FormValues, name: string): Partial<FormValues> {
  const exactService = findServiceByName(name);
  const pickedService = values.isServicePicked ? findServiceById(values.serviceId) : undefined;
  const keptService =
    pickedService && containsWords(name, pickedService.name) ? pickedService : undefined;
  const service = exactService ?? keptService;
  return {
    name,
    serviceId: service?.id ?? null,
    isServicePicked: service !== undefined && service === pickedService,
  };
}

export function getSuggestionChanges(service: CatalogService): Partial<FormValues> {
  return {
    name: service.name,
    serviceId: service.id,
    ...toCycleValues(service.cycle),
    isServicePicked: true,
    isCategoryPicked: false,
  };
}

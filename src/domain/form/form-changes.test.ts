import { TODAY } from '@test/builders/subscription-builder';

import { findServiceByName, type CatalogService } from '../catalog/service-catalog';
import { createBuiltInCategories } from '../category';
import { createDefaultSettings } from '../settings';
import {
  deriveDefaults,
  getNameChanges,
  getSuggestionChanges,
  type FormEnvironment,
} from './form-changes';
import { createBlankValues, type FormValues } from './form-values';

const SPOTIFY = findServiceByName('Spotify') as CatalogService;
const BLANK_VALUES = createBlankValues(createDefaultSettings('EUR'));
const ENVIRONMENT: FormEnvironment = { today: TODAY, categories: createBuiltInCategories() };

function applyChanges(...changeList: Partial<FormValues>[]): FormValues {
  return changeList.reduce<FormValues>(
    (values, changes) => deriveDefaults({ ...values, ...changes }, ENVIRONMENT),
    deriveDefaults(BLANK_VALUES, ENVIRONMENT),
  );
}

function enterName(values: FormValues, name: string): FormValues {
  return deriveDefaults({ ...values, ...getNameChanges(values, name) }, ENVIRONMENT);
}

describe('the renewal date', () => {
  it('starts one month from today', () => {
    expect(applyChanges().nextRenewal).toBe('2027-02-11');
  });

  it('clamps to the end of a shorter month', () => {
    const values = deriveDefaults(BLANK_VALUES, { ...ENVIRONMENT, today: '2027-01-31' });
    expect(values.nextRenewal).toBe('2027-02-28');
  });

  it.each<[Partial<FormValues>, string]>([
    [{ cycleChoice: 'weekly' }, '2027-01-18'],
    [{ cycleChoice: 'yearly' }, '2028-01-11'],
    [{ cycleChoice: 'custom', customCountText: '3', customUnit: 'weeks' }, '2027-02-01'],
  ])('follows the cycle %j', (changes, expectedDate) => {
    expect(applyChanges(changes).nextRenewal).toBe(expectedDate);
  });

  it('stays while a custom count is invalid', () => {
    const values = applyChanges({ cycleChoice: 'custom', customCountText: '999999999' });
    expect(values.nextRenewal).toBe('2027-02-11');
  });

  it.each<Partial<FormValues>>([{ isTrial: true }, { cycleChoice: 'oneTime' }])(
    'is cleared by %j',
    (changes) => {
      expect(applyChanges(changes).nextRenewal).toBeNull();
    },
  );

  it.each<Partial<FormValues>>([{ cycleChoice: 'yearly' }, { isTrial: true }])(
    'survives %j once picked',
    (changes) => {
      const values = applyChanges({ nextRenewal: '2027-03-05', isRenewalPicked: true }, changes);
      expect(values.nextRenewal).toBe('2027-03-05');
    },
  );

  it('takes the trial end when the trial is turned off', () => {
    const values = applyChanges({ isTrial: true, trialEnd: '2027-01-25' }, { isTrial: false });
    expect(values.nextRenewal).toBe('2027-01-25');
  });

  it('returns to the cycle when a trial without an end is turned off', () => {
    expect(applyChanges({ isTrial: true }, { isTrial: false }).nextRenewal).toBe('2027-02-11');
  });
});

describe('a suggestion', () => {
  it('fills the name, service, category and cycle', () => {
    const service: CatalogService = { ...SPOTIFY, cycle: { kind: 'yearly' } };
    expect(applyChanges(getSuggestionChanges(service))).toMatchObject({
      name: 'Spotify',
      serviceId: SPOTIFY.id,
      categoryId: 'music',
      cycleChoice: 'yearly',
    });
  });

  it('leaves out a category that the user deleted', () => {
    const values = { ...BLANK_VALUES, ...getSuggestionChanges(SPOTIFY) };
    expect(deriveDefaults(values, { today: TODAY, categories: [] }).categoryId).toBeNull();
  });

  it('stays linked when words are added to the name', () => {
    const values = enterName(applyChanges(getSuggestionChanges(SPOTIFY)), 'Spotify for Anna');
    expect(values.serviceId).toBe(SPOTIFY.id);
  });

  it('is unlinked by an unrelated name', () => {
    const values = enterName(applyChanges(getSuggestionChanges(SPOTIFY)), 'Spotless Cleaning');
    expect(values).toMatchObject({ serviceId: null, categoryId: null });
  });
});

describe('a typed name', () => {
  it('links the service of exactly that name', () => {
    expect(enterName(applyChanges(), 'spotify')).toMatchObject({
      name: 'spotify',
      serviceId: SPOTIFY.id,
      categoryId: 'music',
    });
  });

  it('unlinks the service when typing continues', () => {
    const values = enterName(enterName(applyChanges(), 'Spotify'), 'Spotify Fan Club');
    expect(values).toMatchObject({ serviceId: null, categoryId: null });
  });

  it('keeps a picked category', () => {
    const values = applyChanges({ categoryId: 'fitness', isCategoryPicked: true });
    expect(enterName(values, 'Spotify').categoryId).toBe('fitness');
  });
});

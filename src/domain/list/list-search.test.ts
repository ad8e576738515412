import { buildSubscription } from '@test/builders/subscription-builder';

import { searchSubscriptions } from './list-search';

const RECORDS = [
  buildSubscription({ name: 'École du soir' }),
  buildSubscription({ name: 'Cafe club', paymentMethod: 'Visa 4242' }),
  buildSubscription({ name: 'C++ Weekly (50%)', notes: 'Shared with Robin' }),
];

function findNames(query: string) {
  return searchSubscriptions(RECORDS, query).map(({ name }) => name);
}

it.each([
  ['any part of the name', 'du so', 'École du soir'],
  ['in another case', 'CAFE', 'Cafe club'],
  ['without the accents of the name', 'ecole', 'École du soir'],
  ['with accents that the name lacks', 'café', 'Cafe club'],
  ['with surrounding spaces', ' club ', 'Cafe club'],
  ['the payment method', 'visa', 'Cafe club'],
  ['punctuation literally', '++ weekly (', 'C++ Weekly (50%)'],
])('matches %s', (_, query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

it('does not search the notes', () => {
  expect(findNames('Robin')).toEqual([]);
});

it('returns every record for a blank query', () => {
  expect(searchSubscriptions(RECORDS, '  ')).toEqual(RECORDS);
});

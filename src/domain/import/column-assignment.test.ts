import { assignColumnRole } from './column-assignment';

it('moves a unique role to the new column', () => {
  expect(assignColumnRole({ 0: 'name', 1: 'price' }, 2, 'name')).toEqual({ 1: 'price', 2: 'name' });
});

it('keeps a repeatable role on both columns', () => {
  expect(assignColumnRole({ 1: 'price' }, 2, 'price')).toEqual({ 1: 'price', 2: 'price' });
});

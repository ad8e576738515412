import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'crash', options: { sample: 'dozen', render: 'failing' } },
];

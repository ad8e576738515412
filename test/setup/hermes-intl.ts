// Removes the Intl APIs that Hermes lacks, so that a test fails where a phone would.
const MISSING_INTL_APIS = [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const apiName of MISSING_INTL_APIS) {
  Reflect.deleteProperty(Intl, apiName);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

/** Built-ins that Node and Chromium have and Hermes lacks. ESLint bans them, and Jest removes them. */
const MISSING_IN_HERMES = [
  'Array.prototype.toSorted',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
];

module.exports = { MISSING_IN_HERMES };

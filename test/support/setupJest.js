import fc from 'fast-check';

// Hermes has no plural rules, so tests run on the polyfill that phones use.
delete Intl.PluralRules;

fc.configureGlobal({ seed: 2027 });

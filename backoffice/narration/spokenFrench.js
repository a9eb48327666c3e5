/** Symbol: [singular, plural]. */
const UNITS = {
  mm: ['millimètre', 'millimètres'],
  cm: ['centimètre', 'centimètres'],
  m: ['mètre', 'mètres'],
  km: ['kilomètre', 'kilomètres'],
  'cm²': ['centimètre carré', 'centimètres carrés'],
  'm²': ['mètre carré', 'mètres carrés'],
  'm³': ['mètre cube', 'mètres cubes'],
  ha: ['hectare', 'hectares'],
  mg: ['milligramme', 'milligrammes'],
  g: ['gramme', 'grammes'],
  kg: ['kilo', 'kilos'],
  t: ['tonne', 'tonnes'],
  ml: ['millilitre', 'millilitres'],
  cl: ['centilitre', 'centilitres'],
  l: ['litre', 'litres'],
  min: ['minute', 'minutes'],
  h: ['heure', 'heures'],
  '°c': ['degré', 'degrés'],
  '°': ['degré', 'degrés'],
  '%': ['pour cent', 'pour cent'],
  f: ['franc', 'francs'],
};

const FRACTIONS = {
  '1/2': 'un demi',
  '1/3': 'un tiers',
  '2/3': 'deux tiers',
  '1/4': 'un quart',
  '3/4': 'trois quarts',
};

const SIGNS = {
  '<': 'moins de',
  '>': 'plus de',
  '+': 'plus',
  '=': 'égale',
  '&': 'et',
  '≈': 'environ',
  '~': 'environ',
  '÷': 'divisé par',
};

/** Capitals that are said as a word. Other runs of up to four capitals are spelled out. */
const ACRONYMS = ['ICAT', 'ITRA', 'ORYLUX', 'NERICA', 'WITA', 'CRAF', 'CAGIA'];

const FEMININE_NOUNS =
  'année|bassine|botte|boîte|bouteille|brouette|cabosse|cuillère|feuille|fois|graine|heure|' +
  'journée|ligne|main|minute|nuit|parcelle|pincée|planche|poignée|semaine|tige|tonne|touffe';

const START = '(?<![\\p{L}\\d])';
const END = "(?![\\p{L}\\d²³'])";
const NUMBER = '\\d+(?: \\d{3})*(?:,\\d+)?';
const UNIT = Object.keys(UNITS)
  .sort((a, b) => b.length - a.length)
  .join('|');
const LENGTH = '(?:[ckm]?m|\\p{L}*mètres?|pas)';

const pattern = (source, flags = '') => new RegExp(source, `gu${flags}`);
const isPlural = (number) => Number(number.replaceAll(' ', '').replace(',', '.')) >= 2;
const sayUnit = (unit, isMany) => UNITS[unit.toLowerCase()][isMany ? 1 : 0];

function sayCapitals(word) {
  const isWord = ACRONYMS.includes(word) || (word.length > 4 && /[AEIOU]/.test(word));
  return isWord ? word[0] + word.slice(1).toLowerCase() : [...word].join(' ');
}

/** Each rule is the two arguments of `replace`. They run in order. */
const RULES = [
  // Typography
  [/’/g, "'"],
  [/[«»“”"*_]/g, ' '],
  [/…/g, '.'],
  [/\s+/g, ' '],
  [/(?<=\d) ?½/g, ' et demi'],
  [/[½⅓⅔¼¾]/g, (sign) => sign.normalize('NFKC').replace('\u2044', '/')],
  [pattern(`(?<!\\p{L})(c?m)([23])${END}`), (_, unit, power) => unit + (power === '2' ? '²' : '³')],
  [/° C\b/g, '°C'],
  [pattern(`${START}n° ?`, 'i'), 'numéro '],
  [pattern(`(?<=\\d) ?F ?CFA${END}`), ' F CFA'],
  [pattern(`(?<!\\d )${START}F ?CFA${END}`), 'francs CFA'],

  // Numbers
  [/(?<![\d,.])[1-9]\d{0,2}(?:\.\d{3})+(?!\d)/g, (digits) => digits.replaceAll('.', ' ')],
  [/(?<=\d)\.(?=\d)/g, ','],
  [/(?<![\d,])\d{5,}/g, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ' ')],
  [/\d+(?:[-–‑]\d+){2,}/g, (formula) => formula.split(/\D/).join(', ')],
  [pattern(`${START}([A-Z]{2,})-?(?=\\d)`), '$1 '],
  [pattern(`(${START}entre ${NUMBER}) ?[-–‑] ?(?=\\d)`, 'i'), '$1 et '],
  [/(?<=\d) ?[-–‑] ?(?=\d)/g, ' à '],
  [/(\d+)\/(\d+)/g, (fraction, above, below) => FRACTIONS[fraction] ?? `${above} sur ${below}`],
  [pattern(`(\\d) ?h ?(\\d\\d)${END}`), (_, hour, mins) => `${hour} h ${Number(mins) || ''}`],

  // Spacings are said with "sur", and products with "fois".
  [pattern(`(?<=\\d(?: ?${LENGTH})?) ?[×x] ?(?=${NUMBER} ?${LENGTH}${END})`), ' sur '],
  [/×|(?<=\d) ?x ?(?=\d)/g, ' fois '],

  // Units
  [
    pattern(`(${NUMBER}) ?(${UNIT})${END}(?!-\\d)`, 'i'),
    (_, number, unit) => `${number} ${sayUnit(unit, isPlural(number))}`,
  ],
  [pattern(` ?/ ?(${UNIT})${END}`, 'i'), (_, unit) => ` par ${sayUnit(unit, false)}`],
  [
    pattern(` ?/ ?(?=(?:jour|semaine|mois|an|sac|pied|plant|arbre|litre|kilo|hectare)${END})`),
    ' par ',
  ],
  [pattern(`${START}(c?m²|m³|kg|ha|cm|mm|km|%)${END}`), (unit) => sayUnit(unit, false)],
  [pattern(`(?<![\\d,]|\\d )1 (?=(?:${FEMININE_NOUNS})${END})`), 'une '],
  [pattern(`${START}(d)e 1 (?!à )(?=\\p{L})`, 'i'), "$1'un "],
  [pattern(`${START}(d)e une `, 'i'), "$1'une "],
  [/(?<=\d),(?=\d)/g, ' virgule '],

  // Letters and signs
  [pattern(`${START}pH${END}`), 'P H'],
  [pattern(`${START}[A-Z]{2,}${END}`), sayCapitals],
  [/Nerica/g, 'Nérica'],
  [pattern(`${START}([A-Z])-?(?=\\d)`), '$1 '],
  [/[<>+=&≈~÷]/g, (sign) => ` ${SIGNS[sign]} `],
  [/et\/ou|\//g, ' ou '],
  [/[()[\]]| [-–—] /g, ', '],

  // What the rules above leave behind
  [/ +/g, ' '],
  [/ (?=[,.])/g, ''],
  [/,+ ?(?=[,.;:!?])|^[, ]+|[, ]+$/g, ''],
];

/** French as a synthetic voice must be given it: units, signs and initials written as said. */
export function toSpokenFrench(text) {
  const spoken = RULES.reduce((result, rule) => result.replace(...rule), text.normalize('NFC'));
  // Without a full stop, the voice ends a title as if more were coming.
  return /[.!?:;]$/.test(spoken) ? spoken : `${spoken}.`;
}

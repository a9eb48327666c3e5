import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toSpokenFrench } from '../../backoffice/narration/spokenFrench.js';

for (const [written, spoken] of Object.entries({
  '15\u202F000\u00A0FCFA': '15 000 francs C F A',
  'en FCFA': 'en francs C F A',
  '1500000 F le lot, 250 F/kg': '1 500 000 francs le lot, 250 francs par kilo',
  '15.000 F': '15 000 francs',
  'NPK 15-15-15': 'N P K 15, 15, 15',
  '2-3 plants, entre 14–21 jours': '2 à 3 plants, entre 14 et 21 jours',
  "15 L d'eau et 1 l d'huile": "15 litres d'eau et 1 litre d'huile",
  "le 15 l'eau monte": "le 15 l'eau monte",
  '100 m², 1 m2, 3 kg/m², au m²':
    '100 mètres carrés, 1 mètre carré, 3 kilos par mètre carré, au mètre carré',
  '2,5 t/ha sur 1.5 ha': '2 virgule 5 tonnes par hectare sur 1 virgule 5 hectare',
  '0.125 kg': '0 virgule 125 kilo',
  '7-8% à 45 °C': '7 à 8 pour cent à 45 degrés',
  '20 cm × 20 cm, 3x3 m, 4 × 500 F':
    '20 centimètres sur 20 centimètres, 3 sur 3 mètres, 4 fois 500 francs',
  'IR 841, IR841 ou IR-841': 'I R 841, I R 841 ou I R 841',
  "l'ICAT conseille NERICA L-19": "l'Icat conseille Nérica L 19",
  'pH < 5': 'P H moins de 5',
  '1/3 du sac, ½ litre, 8/10': 'un tiers du sac, un demi litre, 8 sur 10',
  'à 6h30, pendant 1 h': 'à 6 heures 30, pendant une heure',
  'plus de 1 m, de 1 à 2 m, de 1 000 F': "plus d'un mètre, de 1 à 2 mètres, de 1 000 francs",
  'le « paddy » (riz non décortiqué)': 'le paddy, riz non décortiqué',
  '3 mois, 2 tas, 4 grands pas, 2 fèves, bas-fond':
    '3 mois, 2 tas, 4 grands pas, 2 fèves, bas-fond',
})) {
  test(`says "${written}"`, () => assert.equal(toSpokenFrench(written), `${spoken}.`));
}

test('keeps the mark that ends a question', () => {
  assert.equal(toSpokenFrench('Qu’en faites-vous\u00A0?'), "Qu'en faites-vous ?");
});

test('never changes the digits of a quantity', () => {
  const units = fc.constantFrom('kg', 'F', 'm²', '%', 'L', 'sacs');
  const property = fc.property(
    fc.integer({ min: 2, max: 1e9 }),
    units,
    fc.boolean(),
    (value, unit, isGrouped) => {
      const spoken = toSpokenFrench(`${isGrouped ? value.toLocaleString('fr') : value} ${unit}`);
      assert.equal(spoken.replace(/\D/g, ''), String(value));
      assert.match(spoken, /^\d{1,4}( \d{3})* [a-zèé ]{4,}\.$/);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('never passes on a character that breaks the voice', () => {
  const unit = fc.constantFrom(...'<>\u00A0\u202F\n 1,.-/aFm²é');
  const isSafe = (text) => !/[<>\u00A0\u202F\n]/.test(toSpokenFrench(text));
  fc.assert(fc.property(fc.string({ unit }), isSafe), { seed: 1, numRuns: 500 });
});

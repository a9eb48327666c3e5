const UNIT_NAMES = { interface: 'Textes de l’application', prompts: 'Consignes parlées' };

export const nameUnit = ({ kind, title }) =>
  kind === 'course' ? `${title} : titres et calendrier` : (UNIT_NAMES[kind] ?? title);

const ROLES = [
  [/^title$/, 'Titre'],
  [/^summary$/, 'Résumé du cours'],
  [/^module\./, 'Titre d’un module'],
  [/^calendar\./, 'Conseil du calendrier'],
  [/^alt\./, 'Description de l’image'],
  [/\.prompt$/, 'Question du quiz'],
  [/\.explanation$/, 'Explication du quiz'],
  [/\./, 'Réponse proposée, vraie ou fausse'],
  [/^/, 'Phrase de la leçon'],
];

export function nameRole({ kind }, { key }) {
  if (kind === 'interface') return `Texte de l’application (${key})`;
  if (kind === 'prompts') return 'Consigne parlée';
  return ROLES.find(([pattern]) => pattern.test(key))[1];
}

/** State: [label, tone]. */
export const TEXT_STATES = {
  missing: ['À traduire', 'warning'],
  stale: ['À revoir : le français a changé', 'warning'],
  draft: ['Brouillon à approuver', 'warning'],
  approved: ['Texte approuvé', 'success'],
  unsaved: ['Pas encore sauvegardé', 'neutral'],
};

export const TAKE_STATES = {
  missing: ['À enregistrer', 'neutral'],
  stale: ['À refaire : le texte a changé', 'warning'],
  clipped: ['À refaire : son saturé', 'warning'],
  good: ['Voix enregistrée', 'success'],
  unsaved: ['Pas encore sauvegardée', 'neutral'],
  opening: ['Ouverture du micro…', 'neutral'],
  recording: ['Parlez', 'error'],
};

export const NOTICES = {
  silent:
    'On n’entend rien : cette prise n’est pas gardée. Vérifiez le micro, rapprochez-vous et recommencez.',
  clipped: 'Le son est trop fort et grésille. Éloignez-vous un peu du micro et recommencez.',
  endless: 'Le micro est resté ouvert trop longtemps : cette prise n’est pas gardée.',
  notApproved: 'Écrivez et approuvez le texte avant de l’enregistrer.',
  unplayable: 'Cette prise ne se lit pas. Vérifiez que le studio est lancé, ou refaites-la.',
  unapprovable: 'Écrivez ou corrigez la traduction avant de l’approuver.',
  unsavable: 'Corrigez d’abord le texte, ou annulez votre modification.',
  lastUnfinished: 'Il ne reste que cette phrase à finir.',
};

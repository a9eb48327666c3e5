import { typeset } from '../../packs/typeset.js';

export const byId = (id) => document.getElementById(id);

/** Strings among `children` become text nodes, never markup. */
export function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

/** Shows a text, or hides its place when there is none. An unchanged one is not announced again. */
export function showText(id, text, tone) {
  const node = byId(id);
  const shown = typeset(text || '');
  if (node.textContent !== shown) node.textContent = shown;
  node.hidden = !text;
  if (tone) node.dataset.tone = tone;
}

export function pill(text, tone) {
  const node = element('span', { className: 'pill' }, text);
  node.dataset.tone = tone;
  return node;
}

export function workPills({ toApprove, toRecord }) {
  const pills = [
    toApprove > 0 && pill(`${toApprove.toLocaleString('fr')} à approuver`, 'warning'),
    toRecord > 0 && pill(`${toRecord.toLocaleString('fr')} à enregistrer`, 'neutral'),
  ].filter(Boolean);
  return pills.length > 0 ? pills : [pill('Terminé', 'success')];
}

export const pageUrl = (query) => `/?${new URLSearchParams(query)}`;

import { TOPICS } from '../packs/offer.js';

export const THEMES = [...TOPICS, 'other'];

/** The shelf of everything that is on the phone or on its way, whatever its theme. */
export const KEPT_SHELF = 'kept';

/** Videos come first, since they need no reading. */
export const MIME_TYPES = { video: 'video/mp4', pdf: 'application/pdf' };

// A newer server may publish a theme that this release has no name for.
const themeOf = ({ theme }) => (THEMES.includes(theme) ? theme : 'other');

/** The Library's `{ id, items }` shelves: each theme that has items, then the kept ones. */
export function arrangeShelves(packs) {
  const items = Object.keys(MIME_TYPES).flatMap((type) =>
    packs.filter((pack) => pack.kind === 'media' && pack.type === type),
  );
  if (items.length === 0) return [];
  const themes = THEMES.map((id) => ({ id, items: items.filter((item) => themeOf(item) === id) }));
  return [
    ...themes.filter((shelf) => shelf.items.length > 0),
    { id: KEPT_SHELF, items: items.filter(({ status }) => status !== 'not_downloaded') },
  ];
}

/** With no connection the Library opens on what can still be opened. */
export const shouldOpenOnKept = (packs, isOnline) =>
  !isOnline && packs.some((pack) => pack.kind === 'media' && pack.isInstalled);

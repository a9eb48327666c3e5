export const TOPICS = ['rice', 'cocoa', 'market_gardening'];

/** A topic's pack in the given language, else in French. */
export function pickCoursePack(packs, topic, language) {
  const inLanguage = (wanted) =>
    packs.find(
      (pack) => pack.kind === 'module' && pack.topic === topic && pack.language === wanted,
    );
  return inLanguage(language) ?? inLanguage('fr');
}

/** The courses for a language and the games, then any other course that takes space on the phone. */
export function listOfferedPacks(packs, language) {
  const courses = TOPICS.flatMap((topic) => pickCoursePack(packs, topic, language) ?? []);
  const games = packs.filter(({ kind }) => kind === 'game');
  const others = packs.filter(
    (pack) => pack.kind === 'module' && pack.status !== 'not_downloaded' && !courses.includes(pack),
  );
  return [...courses, ...games, ...others];
}

/** Whether another language has already brought most of a course's files to the phone. */
export const isPartlyHeld = ({ status, topic }, packs) =>
  status === 'not_downloaded' &&
  packs.some((other) => other.isInstalled && topic && other.topic === topic);

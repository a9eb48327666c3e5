/** A member's text on one line, with nothing that a terminal would act on. */
export const printable = (text) => String(text).replace(/[\p{Cc}\p{Cf}\s]+/gu, ' ');

export async function listAtMost(limit, query, describe) {
  const { docs } = await query.limit(limit + 1).get();
  const lines = await Promise.all(docs.slice(0, limit).map(describe));
  if (docs.length > limit) lines.push(`There are more than ${limit}. Raise --limit to see them.`);
  return lines.join('\n') || 'None.';
}

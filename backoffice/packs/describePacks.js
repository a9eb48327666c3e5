export const formatMegabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

/** An index as a table for the terminal. */
export function describePacks({ packs }) {
  const width = Math.max(...packs.map((pack) => pack.id.length));
  return packs
    .map(
      ({ id, version, sizeBytes }) =>
        `${id.padEnd(width)} ${formatMegabytes(sizeBytes).padStart(9)}  version ${version}`,
    )
    .join('\n');
}

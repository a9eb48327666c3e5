/** The pack source for the Library. packs/assemblePacks.js describes the interface. */
export function listMediaPacks() {
  return [];
}

/** The faults of content/library/. check/checkContent.js describes the interface. */
export function checkLibrary() {
  return [];
}

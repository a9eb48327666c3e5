/** The pack source for the games. packs/assemblePacks.js describes the interface. */
export function listGamePacks() {
  return [];
}

/** The faults of content/scenarios/. check/checkContent.js describes the interface. */
export function checkGames() {
  return [];
}

import { readScenarios } from '../../backoffice/games/readScenarios.js';

/** The scenarios that ship, by game. */
export const SCENARIOS = readScenarios('content').scenarios;

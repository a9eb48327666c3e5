export { default as AccountingScreen } from './accounting/AccountingScreen.jsx';
export { default as CooperativeScreen } from './cooperative/CooperativeScreen.jsx';
export { default as GameSlotsScreen } from './GameSlotsScreen.jsx';
export { default as GamesScreen } from './GamesScreen.jsx';
export { default as SimulationScreen } from './simulation/SimulationScreen.jsx';

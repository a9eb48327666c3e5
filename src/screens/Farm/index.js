export { default as CycleScreen } from './CycleScreen.jsx';
export { default as FarmScreen } from './FarmScreen.jsx';
export { default as PlotScreen } from './PlotScreen.jsx';
export { default as SheepScreen } from './SheepScreen.jsx';
export {
  default as ActivityFormScreen,
  default as CycleFormScreen,
  default as PlotFormScreen,
  default as SheepEventFormScreen,
  default as SheepFormScreen,
  default as TransactionFormScreen,
} from './RecordFormScreen.jsx';

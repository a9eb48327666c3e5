export { default as LanguageChoiceScreen } from './LanguageChoiceScreen.jsx';
export { default as PackChoiceScreen } from './PackChoiceScreen.jsx';
export { default as PackListScreen } from './PackListScreen.jsx';

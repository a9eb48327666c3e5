export { default as LearnerFormScreen } from './LearnerFormScreen.jsx';
export { default as LearnersScreen } from './LearnersScreen.jsx';

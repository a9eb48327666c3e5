export { default as ForumAccountScreen } from './ForumAccountScreen.jsx';
export { default as ForumComposeScreen } from './ForumComposeScreen.jsx';
export { default as ForumScreen } from './ForumScreen.jsx';
export { default as ForumTopicScreen } from './ForumTopicScreen.jsx';

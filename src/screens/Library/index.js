export { default as DocumentScreen } from './DocumentScreen.jsx';
export { default as LibraryScreen } from './LibraryScreen.jsx';
export { default as VideoScreen } from './VideoScreen.jsx';

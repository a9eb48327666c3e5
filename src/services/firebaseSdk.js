// All that the app bundles of Firebase, in one module that is loaded on the forum's first call.
export { deleteApp, initializeApp } from 'firebase/app';
export * from 'firebase/auth';
export { getFunctions, httpsCallable } from 'firebase/functions';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

export const database = getFirestore(initializeApp());

export const members = database.collection('members');
export const topics = database.collection('topics');
export const posts = database.collection('posts');
export const photoParts = database.collection('photoParts');
export const usage = database.collection('usage');

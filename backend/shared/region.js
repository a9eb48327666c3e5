/** Where the functions run. firebase.json repeats it for the database. */
export const REGION = 'europe-west1';

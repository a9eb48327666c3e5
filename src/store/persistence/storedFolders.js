/** Downloaded pack files, named by checksum. Erasing keeps them. */
export const PACKS_FOLDER = 'packs';

/** The user's own files, such as queued photos and the automatic copy. Erasing removes it. */
export const PERSONAL_FOLDER = 'personal';

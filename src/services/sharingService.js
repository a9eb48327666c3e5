import { shareAsync } from 'expo-sharing';

export const sharingService = {
  /** Resolves alike whether the user sent the file or cancelled. */
  share: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

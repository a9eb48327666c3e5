import { Platform } from 'react-native';

const TIMEOUT_MS = 20000;

export function createPackService(functionsUrl) {
  const listUrl = `${functionsUrl}/listPacks?audio=${Platform.OS === 'ios' ? 'aac' : 'opus'}`;
  return {
    async list() {
      const abort = new AbortController();
      const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
      try {
        const response = await fetch(listUrl, { signal: abort.signal });
        if (!response.ok) throw new Error(`The pack list answered ${response.status}.`);
        const { packs, filesUrl } = await response.json();
        const files = new URL(filesUrl, listUrl);
        if (files.protocol !== 'https:' && files.origin !== new URL(listUrl).origin) {
          throw new Error(`Pack files must come over HTTPS, not from ${files.origin}.`);
        }
        return { packs, filesUrl: files.href.replace(/\/?$/, '/') };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

/** Overwrites the downloaded files whose names end so with zeros, as a failing memory card would. */
export const damageFiles = (phone, nameEnding) =>
  phone.page.evaluate(async (ending) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('nuku-files'));
    const [name] = database.objectStoreNames;
    const files = database.transaction(name, 'readwrite').objectStore(name);
    for (const path of await resultOf(files.getAllKeys())) {
      if (!path.endsWith(ending)) continue;
      const { size, type } = await resultOf(files.get(path));
      await resultOf(files.put(new Blob([new Uint8Array(size)], { type }), path));
    }
  }, nameEnding);

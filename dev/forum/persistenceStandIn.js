/** Stands in for getReactNativePersistence, which Firebase's browser and Node builds lack. */
export const createPersistenceStandIn = (storage) =>
  class {
    static type = 'LOCAL';
    type = 'LOCAL';
    _isAvailable = async () => true;
    _get = async (key) => JSON.parse(await storage.getItem(key));
    _set = (key, value) => storage.setItem(key, JSON.stringify(value));
    _remove = (key) => storage.removeItem(key);
    _addListener() {}
    _removeListener() {}
  };

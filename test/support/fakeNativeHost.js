import vm from 'node:vm';

// The least that React Native and Expo need from a phone to run their JavaScript. Every native
// method that is not named here does nothing, so this shows that modules load and screens draw.

const SCREEN = { x: 0, y: 0, width: 360, height: 640, scale: 1, fontScale: 1 };
const ABSENT = /^(EX|Expo(Go|Observe|Updates)|NativeUnimoduleProxy|PlatformLocalStorage|RNC_Async)/;

/** An object whose missing members are made on demand: by default, functions that do nothing. */
const lenient = (members = {}, make = () => function () {}) =>
  new Proxy(members, {
    get: (target, name) =>
      name in target || typeof name !== 'string' || ['then', '__esModule'].includes(name)
        ? target[name]
        : (target[name] = make(name)),
  });
const withConstants = (constants) => lenient({ getConstants: () => constants });
const moduleTable = (known) =>
  lenient(known, (name) => (ABSENT.test(name) ? null : withConstants({})));

function createTurboModules(onError) {
  const rows = new Map();
  return moduleTable({
    DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    ExceptionsManager: lenient({ reportException: ({ message }) => onError(message) }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: lenient({ now: () => performance.now() }),
    RNCAsyncStorage: lenient({
      multiGet: (keys, done) =>
        done(
          null,
          keys.map((key) => [key, rows.get(key) ?? null]),
        ),
      multiSet: (pairs, done) => done(pairs.forEach(([key, value]) => rows.set(key, value))),
      multiRemove: (keys, done) => done(keys.forEach((key) => rows.delete(key))),
      getAllKeys: (done) => done(null, [...rows.keys()]),
    }),
    RNCNetInfo: lenient({ getCurrentState: async () => ({ type: 'none', isConnected: false }) }),
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: { frame: SCREEN, insets: { top: 24, right: 0, bottom: 0, left: 0 } },
    }),
    SourceCode: withConstants({ scriptURL: 'assets://index.bundle' }),
  });
}

function createExpo() {
  function SharedObject(uri) {
    this.uri = uri;
  }
  SharedObject.prototype = lenient({ exists: false, addListener: () => lenient() });
  const subclass = () => class extends SharedObject {};
  const folders = { documentDirectory: 'file:///documents/', cacheDirectory: 'file:///cache/' };
  return {
    ...Object.fromEntries(
      ['EventEmitter', 'NativeModule', 'SharedObject', 'SharedRef'].map((name) => [
        name,
        subclass(),
      ]),
    ),
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: moduleTable({
      ExpoAsset: { downloadAsync: async (url) => `file:///cache/${url}` },
      ExpoFontLoader: lenient({ getLoadedFonts: () => [] }),
      ExponentConstants: { manifest: {} },
      ExponentFileSystem: lenient({ ...folders, bundleDirectory: null }),
      FileSystem: lenient({
        ...folders,
        FileSystemFile: subclass(),
        FileSystemDirectory: subclass(),
      }),
    }),
  };
}

const createFabric = (onCommit) =>
  lenient({
    createNode: (tag, type, root, props, fiber) => ({ type, props, fiber, children: [] }),
    cloneNodeWithNewChildren: (node) => ({ ...node, children: [] }),
    cloneNodeWithNewProps: (node, props) => ({ ...node, props: { ...node.props, ...props } }),
    cloneNodeWithNewChildrenAndProps: (node, props) => ({
      ...node,
      props: { ...node.props, ...props },
      children: [],
    }),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (root, children) => onCommit({ children }),
  });

const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];

/** Starts a phone's JavaScript bundle, offline and with empty storage. */
export function startBundle(code) {
  const errors = [];
  const turboModules = createTurboModules((message) => errors.push(message));
  let tree = { children: [] };
  const global = vm.createContext({
    console: lenient(),
    // The app's own timers must not keep the test's process alive.
    setTimeout: (...args) => setTimeout(...args).unref(),
    setInterval: (...args) => setInterval(...args).unref(),
    requestAnimationFrame: (draw) => setTimeout(draw).unref(),
    ...{ clearTimeout, clearInterval, cancelAnimationFrame: clearTimeout, TextEncoder },
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeModuleProxy: turboModules,
    nativeFabricUIManager: createFabric((committed) => (tree = committed)),
    expo: createExpo(),
  });
  vm.runInContext(`delete Intl.PluralRules; ${code}`, global);
  if (errors.length) throw new Error(`The bundle did not load: ${errors}`);
  global.RN$AppRegistry.runApplication('main', { rootTag: 1, fabric: true, initialProps: {} });

  const listInFront = () =>
    listNodes(listNodes(tree).findLast(({ type }) => type === 'RNSScreen') ?? tree);
  return {
    errors,
    listTexts: () => listInFront().flatMap(({ props }) => props?.text ?? []),
    press(label) {
      let { fiber } = listInFront().find(({ props }) =>
        [props?.accessibilityLabel, props?.text].includes(label),
      );
      while (!fiber.memoizedProps?.onPress) fiber = fiber.return;
      fiber.memoizedProps.onPress();
    },
  };
}

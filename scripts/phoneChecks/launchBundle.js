import vm from 'node:vm';
import pTimeout from 'p-timeout';

import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } from '../lint/hermes';
import { createExpoGlobal, createStub, createTurboModules, MOUNT_EVENTS } from './nativeModules';

const LAUNCH_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;
const ROOT_TAG = 1;
const ERROR_LOG_LEVEL = 3;

const REMOVE_BUILT_INS_SOURCE = [
  ...[...MISSING_GLOBALS, 'WebAssembly', 'console'].map((name) => `globalThis.${name}`),
  ...MISSING_METHODS.map((name) => `Array.prototype.${name}`),
  ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([owner, names]) =>
    names.map((name) => `${owner}.${name}`),
  ),
]
  .map((member) => `delete ${member};`)
  .join('\n');

const listTexts = ({ props, children }) => [props.text ?? [], ...children.map(listTexts)].flat();

/** Returns a stub of the Fabric renderer's native side, and a reader of the committed text. */
function createRenderer(schedule) {
  let rootNodes = [];
  let dispatchEvent;
  const cloneNode = (node, props, children) => ({
    ...node,
    props: { ...node.props, ...props },
    children: [...children],
  });
  const uiManager = createStub({
    registerEventHandler: (handler) => (dispatchEvent = handler),
    createNode(_tag, viewName, _rootTag, props, instanceHandle) {
      const event = MOUNT_EVENTS[viewName];
      if (event) schedule(() => dispatchEvent(instanceHandle, ...event));
      return { props: props ?? {}, children: [] };
    },
    cloneNodeWithNewProps: (node, props) => cloneNode(node, props, node.children),
    cloneNodeWithNewChildren: (node) => cloneNode(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot: (_rootTag, childSet) => (rootNodes = childSet),
  });
  return { uiManager, getTexts: () => rootNodes.flatMap(listTexts) };
}

/** Returns the timer globals of the phone's runtime. `stop` cancels the pending timers. */
function createTimers(onError) {
  const timerIds = [];
  const createScheduler = (start) => (callback, delayMs) => {
    const timerId = Number(
      start(() => {
        try {
          callback();
        } catch (error) {
          onError(error);
        }
      }, delayMs),
    );
    timerIds.push(timerId);
    return timerId;
  };
  const globals = {
    setTimeout: createScheduler(setTimeout),
    setInterval: createScheduler(setInterval),
    requestAnimationFrame: createScheduler(setTimeout),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
  return { globals, stop: () => timerIds.forEach(clearTimeout) };
}

/**
 * Runs the production bundle `code` in a context that has only what Hermes and React Native's host
 * provide. Resolves when the splash screen is hidden and `expectedText` is rendered; rejects on an
 * exception, a logged error or a timeout.
 */
export async function launchBundle({ code, platform, expectedText }) {
  let onError;
  const failure = new Promise((_resolve, reject) => (onError = reject));
  const timers = createTimers(onError);
  const renderer = createRenderer(timers.globals.setTimeout);
  const turboModules = createTurboModules({ platform, onError });
  let isSplashScreenHidden = false;

  const context = vm.createContext({
    ...timers.globals,
    TextEncoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub({}, () => ({})),
    expo: createExpoGlobal({ onSplashScreenHidden: () => (isSplashScreenHidden = true) }),
    nativeFabricUIManager: renderer.uiManager,
    nativeLoggingHook: (message, level) => level >= ERROR_LOG_LEVEL && onError(new Error(message)),
    nativeModuleProxy: turboModules,
    nativePerformanceNow: () => performance.now(),
  });

  const firstScreen = new Promise((resolve) => {
    vm.runInContext(REMOVE_BUILT_INS_SOURCE, context);
    vm.runInContext(code, context, { filename: `${platform}.bundle.js` });
    context.RN$AppRegistry.runApplication('main', { rootTag: ROOT_TAG, fabric: true });
    timers.globals.setInterval(() => {
      if (isSplashScreenHidden && renderer.getTexts().includes(expectedText)) resolve();
    }, POLL_INTERVAL_MS);
  });
  const throwTimeout = () => {
    const texts = JSON.stringify(renderer.getTexts());
    throw new Error(`"${expectedText}" is not shown after ${LAUNCH_TIMEOUT_MS} ms; got ${texts}`);
  };
  try {
    await pTimeout(Promise.race([failure, firstScreen]), LAUNCH_TIMEOUT_MS, throwTimeout);
  } finally {
    timers.stop();
  }
}

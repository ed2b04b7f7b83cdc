import { Buffer } from 'node:buffer';

/** `level` is the screen's current brightness. */
export function createFakeBrightness() {
  const setLevel = async (level) => {
    brightness.level = level;
  };
  const brightness = {
    level: 0.4,
    getLevel: async () => brightness.level,
    setLevel,
    restoreLevel: setLevel,
  };
  return brightness;
}

export function createFakeKeepAwake() {
  const createSetter = (isActive) => async () => {
    keepAwake.isActive = isActive;
  };
  const keepAwake = {
    isActive: false,
    activate: createSetter(true),
    deactivate: createSetter(false),
  };
  return keepAwake;
}

/** `choose(id)` acts as the user. `initialId` is the shortcut that launched the app. */
export function createFakeShortcuts(initialId) {
  const shortcuts = {
    setItems: jest.fn(async () => {}),
    subscribe(listener) {
      shortcuts.choose = listener;
      if (initialId) listener(initialId);
      return () => delete shortcuts.choose;
    },
  };
  return shortcuts;
}

export const createFakeViewCapture = ({ files, createTemporaryUri }) => ({
  capturePng: jest.fn(async () => {
    const uri = createTemporaryUri('png');
    await files.writeBytes(uri, new Uint8Array(Buffer.from('captured view')));
    return uri;
  }),
});

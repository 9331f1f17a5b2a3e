import { EventEmitter } from 'node:events';

export const SOUND_ASSETS = { siren: 1, klaxon: 2, beacon: 3, bell: 4, lapwing: 5, warning: 6 };

/** An emitter with the `addListener` of Expo and React Native, which returns a subscription. */
export function createNativeEvent() {
  const emitter = new EventEmitter();
  return {
    addListener: (...parameters) => {
      const listener = parameters.at(-1);
      emitter.on('event', listener);
      return { remove: () => emitter.off('event', listener) };
    },
    emit: (payload) => emitter.emit('event', payload),
    getListenerCount: () => emitter.listenerCount('event'),
  };
}

/** expo-secure-store, with its entries kept apart by keychain service. */
export function createSecureStore() {
  const entries = new Map();
  const getKey = (name, options) => `${options.keychainService}/${name}`;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'whenPasscodeSet',
    getItemAsync: jest.fn(async (name, options) => entries.get(getKey(name, options)) ?? null),
    setItemAsync: jest.fn(async (name, value, options) =>
      entries.set(getKey(name, options), value),
    ),
    deleteItemAsync: async (name, options) => entries.delete(getKey(name, options)),
  };
}

class AudioPlayer extends EventEmitter {
  currentStatus = { isLoaded: false, duration: 0, error: null };
  isLoaded = true;
  isReleased = false;
  playing = false;

  constructor(source) {
    super();
    this.source = source;
  }

  play() {
    this.playing = true;
  }

  remove() {}

  release() {
    this.playing = false;
    this.isReleased = true;
  }
}

/** The playback half of expo-audio. */
export function createAudioLibrary() {
  const players = [];
  return {
    players,
    getPlayingSources: () =>
      players.filter((player) => player.playing).map((player) => player.source),
    createAudioPlayer: jest.fn((source) => {
      players.push(new AudioPlayer(source));
      return players.at(-1);
    }),
    setAudioModeAsync: jest.fn(async () => {}),
  };
}

/** Silences `console.warn` in the calling file, whose tests provoke logged failures. */
export function silenceWarnings() {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => console.warn.mockRestore());
}

export function createFakeLifecycle() {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground: (isForeground: boolean) => listeners.forEach((listener) => listener(isForeground)),
  };
}

export function createFakeSoundPlayer() {
  const playedSounds = [];
  return { playedSounds, playSound: (name) => void playedSounds.push(name), stopAll() {} };
}

export function createFakeSpeech() {
  const speech = {
    utterances: [],
    isSpeaking: false,
    speakText(utterance) {
      speech.utterances.push(utterance);
      speech.isSpeaking = true;
    },
    stopSpeaking() {
      speech.isSpeaking = false;
    },
  };
  return speech;
}

export function createFakeHaptics() {
  const haptics = { impactCount: 0, playLightImpact: () => void (haptics.impactCount += 1) };
  return haptics;
}

export function createFakePrinter() {
  const documents = [];
  return { documents, printHtml: async (document) => void documents.push(document) };
}

export function createFakeNetwork() {
  const network = { isConnected: true, isOffline: async () => !network.isConnected };
  return network;
}

export function createFakeCrashReporter() {
  const reporter = {
    isRunning: false,
    errors: [],
    start: () => void (reporter.isRunning = true),
    stop: () => void (reporter.isRunning = false),
    captureError(error) {
      if (reporter.isRunning) reporter.errors.push(error);
    },
  };
  return reporter;
}

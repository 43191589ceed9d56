// Runs in the page before the app, in place of the browser's clock, connection, voices and share sheet.
(() => {
  const state = {
    now: 0,
    isOnline: true,
    isVisible: true,
    isDiskFull: false,
    canShare: true,
    voices: ["en-GB", "es-MX", "pt-BR", "fr-FR", "hi-IN", "sw-KE", "id-ID"],
    /** How long each utterance lasts. */
    speechMs: 20,
    ...JSON.parse(sessionStorage.device ?? "{}"),
  };
  const output = { spoken: [], shared: [], cancels: 0 };
  const define = (target, name, get) =>
    Object.defineProperty(target, name, { get, configurable: true });

  globalThis.device = {
    output,
    set(changes) {
      sessionStorage.device = JSON.stringify(Object.assign(state, changes));
      if ("isOnline" in changes) dispatchEvent(new Event(state.isOnline ? "online" : "offline"));
      if ("isVisible" in changes) document.dispatchEvent(new Event("visibilitychange"));
    },
  };

  const realNow = Date.now;
  Date.now = () => state.now || realNow();
  define(navigator, "onLine", () => state.isOnline);
  define(document, "visibilityState", () => (state.isVisible ? "visible" : "hidden"));
  define(navigator, "share", () =>
    state.canShare ? async ({ text }) => void output.shared.push(text) : undefined,
  );

  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, text) {
    if (state.isDiskFull && this === localStorage)
      throw new DOMException("Full", "QuotaExceededError");
    setItem.call(this, key, text);
  };

  let ending;
  const synthesis = {
    getVoices: () =>
      state.voices.map((lang) => ({ lang, name: lang, voiceURI: lang, localService: true })),
    speak(utterance) {
      const { text, lang, rate, voice } = utterance;
      output.spoken.push({ text, lang, rate, voice: voice?.lang });
      utterance.onstart();
      ending = setTimeout(utterance.onend, state.speechMs);
    },
    cancel() {
      output.cancels++;
      clearTimeout(ending);
    },
  };
  define(window, "speechSynthesis", () => synthesis);
  window.SpeechSynthesisUtterance = class {};
})();

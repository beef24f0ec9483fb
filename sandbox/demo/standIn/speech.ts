import { fire, override, report } from "./browser";
import type { IClock } from "./clock";
import type { IStandInOptions } from "./standInTypes";

const CHARACTERS_PER_SECOND = 15;

class Utterance extends EventTarget {
  lang = "";
  rate = 1;
  volume = 1;
  constructor(public text = "") {
    super();
  }
}

/** Says an utterance and calls back when it is over. Returns the function that cuts it short. */
type TSpeaker = (utterance: Utterance, onOver: () => void) => () => void;

function timedSpeaker(clock: IClock): TSpeaker {
  return ({ text, rate }, onOver) => {
    const timer = clock.after((1000 * text.length) / (CHARACTERS_PER_SECOND * rate), onOver);
    return () => clock.cancel(timer);
  };
}

/** Uses the browser's own voice for the language, or else a Spanish one, or else only the time. */
function audibleSpeaker(clock: IClock): TSpeaker {
  const { speechSynthesis: synthesis, SpeechSynthesisUtterance: RealUtterance } = window;
  const voiceFor = (tag: string): SpeechSynthesisVoice | undefined =>
    synthesis.getVoices().find(({ lang }) => lang.replace("_", "-").startsWith(tag));
  // The first call makes the browser load its voices.
  synthesis.getVoices();

  return (utterance, onOver) => {
    const { text, lang, rate, volume } = utterance;
    const voice = voiceFor(lang) ?? voiceFor(lang.slice(0, 2)) ?? voiceFor("es");
    if (!voice) return timedSpeaker(clock)(utterance, onOver);

    const real = Object.assign(new RealUtterance(text), { voice, lang: voice.lang, rate, volume });
    const over = new Promise((resolve) =>
      Object.assign(real, { onend: resolve, onerror: resolve }),
    );
    void clock.atRealSpeed(over).then(onOver);
    synthesis.speak(real);
    return () => synthesis.cancel();
  };
}

/** Returns the function that tells whether speech is under way. */
export function installSpeech(clock: IClock, options: IStandInOptions): () => boolean {
  const speaker = options.isMuted ? timedSpeaker(clock) : audibleSpeaker(clock);
  const voices = options.voices.map((lang) => ({
    lang,
    name: lang,
    voiceURI: lang,
    localService: true,
    default: false,
  }));
  const queue: Utterance[] = [];
  let cutShort = (): void => {};

  function speakFirst(): void {
    const [utterance] = queue;
    if (!utterance) return;
    const { text, lang, rate } = utterance;
    report({ kind: "speech", text, lang, rate });
    clock.after(0, () => queue[0] === utterance && fire(utterance, "start"));
    cutShort = speaker(utterance, () => {
      if (queue[0] !== utterance) return;
      queue.shift();
      speakFirst();
      fire(utterance, "end");
    });
  }

  // Only a browser's real voices have to wait for the first touch.
  if (options.isMuted) override(navigator, "userActivation", { hasBeenActive: true });
  override(window, "SpeechSynthesisUtterance", Utterance);
  override(window, "speechSynthesis", {
    getVoices: () => voices,
    get speaking() {
      return queue.length > 0;
    },
    speak(utterance: Utterance) {
      if (queue.push(utterance) === 1) speakFirst();
    },
    cancel() {
      cutShort();
      for (const utterance of queue.splice(0)) {
        clock.after(0, () => fire(utterance, "error", { error: "interrupted" }));
      }
    },
  });
  return () => queue.length > 0;
}

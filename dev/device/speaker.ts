import marks from '../../src/assets/sounds/cue_marks.wav?inline';
import recall from '../../src/assets/sounds/cue_recall.wav?inline';
import set from '../../src/assets/sounds/cue_set.wav?inline';
import tone from '../../src/assets/sounds/cue_tone.wav?inline';
import type {Cue} from '../../src/device/types';
import type {Script} from '../../test/device/script';
import type {BrowserClock} from './clock';

const files: Record<Cue, string> = {tone, recall, marks, set};

const localVoices = () =>
  speechSynthesis.getVoices().filter(voice => voice.localService);

/** Lets the scripted phone be heard, with the voices that this browser has. */
export function connectSpeaker(script: Script, clock: BrowserClock) {
  let context: AudioContext | undefined;
  const pendingTones = new Map<number, Promise<AudioBufferSourceNode>>();
  let cue: Promise<AudioBufferSourceNode> | undefined;

  async function play(name: Cue, at: number) {
    // A browser lets a page make sound only after a tap.
    const audio = (context ??= new AudioContext());
    const bytes = await (await fetch(files[name])).arrayBuffer();
    const source = new AudioBufferSourceNode(audio, {
      buffer: await audio.decodeAudioData(bytes),
    });
    source
      .connect(new GainNode(audio, {gain: script.loudness.volume}))
      .connect(audio.destination);
    const waitS = Math.max(0, at - clock.now()) / clock.speed() / 1000;
    source.start(audio.currentTime + waitS);
    return source;
  }

  function say(text: string, language: string) {
    const voice = localVoices().find(({lang}) => lang.startsWith(language));
    if (voice) {
      const {volume} = script.loudness;
      speechSynthesis.cancel();
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), {voice, volume}),
      );
    }
  }

  const listVoices = () => {
    script.voiceLanguages = localVoices().map(voice => voice.lang);
  };
  listVoices();
  speechSynthesis.addEventListener('voiceschanged', listVoices);

  script.onSound(sound => {
    switch (sound.kind) {
      case 'toneScheduled':
        return pendingTones.set(sound.at, play('tone', sound.at));
      case 'toneCalledOff':
        pendingTones.get(sound.at)?.then(source => source.stop());
        return pendingTones.delete(sound.at);
      case 'tone':
        return pendingTones.delete(sound.at);
      case 'cue':
        return (cue = play(sound.cue, sound.at));
      case 'line':
        return say(sound.text, sound.language);
      case 'stop':
        return sound.of === 'voice'
          ? speechSynthesis.cancel()
          : cue?.then(source => source.stop());
    }
  });
}

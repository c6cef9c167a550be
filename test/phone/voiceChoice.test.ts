import type {Voice} from 'react-native-tts';
import {chooseVoice} from '../../src/device/phone/voiceChoice';

const voice = (language: string, traits: Partial<Voice> = {}): Voice => ({
  id: language,
  name: language,
  language,
  quality: 300,
  latency: 200,
  networkConnectionRequired: false,
  notInstalled: false,
  ...traits,
});

describe('choosing a voice', () => {
  it.each([
    ['nb', 'no-NO'],
    ['nb', 'nb-NO'],
    ['id', 'in-ID'],
    ['id', 'id-ID'],
    ['zh', 'cmn-Hans-CN'],
    ['zh', 'zh-TW'],
    ['ar', 'ar-001'],
    ['ar', 'ar'],
  ])('speaks %s with %s', (language, tag) => {
    expect(chooseVoice([voice(tag)], language, 'US')?.id).toBe(tag);
  });

  it.each([
    ['zh', 'zh-HK'],
    ['zh', 'yue-HK'],
    ['fi', 'fil-PH'],
  ])('does not speak %s with %s', (language, tag) => {
    expect(chooseVoice([voice(tag)], language, 'HK')).toBeUndefined();
  });

  it('never takes one that needs a network or a download', () => {
    const voices = [
      voice('de-DE', {networkConnectionRequired: true}),
      voice('de-AT', {notInstalled: true}),
    ];
    expect(chooseVoice(voices, 'de', 'DE')).toBeUndefined();
  });

  it("prefers a natural voice, then the user's accent, then quality", () => {
    const voices = [
      voice('en-US', {id: 'com.apple.speech.synthesis.voice.Bells'}),
      voice('en-US', {id: 'com.apple.eloquence.en-US.Grandma'}),
      voice('en-AU'),
      voice('en-GB', {quality: 500}),
    ];
    expect(chooseVoice(voices, 'en', 'AU')?.id).toBe('en-AU');
    expect(chooseVoice(voices, 'en', 'US')?.id).toBe('en-GB');
  });
});

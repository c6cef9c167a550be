import {readFileSync} from 'node:fs';
import type {ToneReport} from '../../src/device/phone/specs/NativeStartAudio';
import {launch, nativeError} from './launch';

describe('the timed tone', () => {
  const {phone, native} = launch('android');
  const sound: ToneReport = {
    presentedAt: 5000.4,
    finishedAt: 5066,
    outputs: {routed: ['2'], attached: ['2']},
  };

  function playedWith(report: Partial<ToneReport>) {
    native.StartAudio.playToneAt.mockResolvedValue({...sound, ...report});
    return phone.tone.playAt(5000);
  }

  it('is set up at launch, and opens and closes the output when asked', async () => {
    expect(native.StartAudio.setUp).toHaveBeenCalledTimes(1);
    await phone.tone.warmUp();
    expect(native.StartAudio.openOutput).toHaveBeenCalledTimes(1);
    phone.tone.release();
    expect(native.StartAudio.closeOutput).toHaveBeenCalledTimes(1);
  });

  it('gives the time that it sounded, not the time asked for', async () => {
    expect(await playedWith({})).toEqual({at: 5000.4, route: 'speaker'});
    expect(native.StartAudio.playToneAt).toHaveBeenCalledWith(5000);
  });

  it('gives the route that it sounded on', async () => {
    const outputs = {routed: ['BluetoothLE'], attached: []};
    expect((await playedWith({outputs})).route).toBe('bluetooth');
  });

  it.each([
    ['the output gave no timestamp', {presentedAt: undefined}],
    ['the output ran dry', {underran: true}],
    ['it ended before it began', {finishedAt: 4990}],
    ['it ended far too late', {finishedAt: 5400}],
  ])('gives no time if %s', async (_, report) => {
    expect((await playedWith(report)).at).toBeNull();
  });

  it('rejects if it never sounded', async () => {
    native.StartAudio.playToneAt.mockRejectedValue(nativeError('not_sounded'));
    await expect(phone.tone.playAt(5000)).rejects.toThrow('not_sounded');
  });
});

describe('the tone file', () => {
  const wav = readFileSync('src/assets/sounds/cue_tone.wav');

  it('has the one layout that the Android module reads', () => {
    expect({
      channels: wav.readUInt16LE(22),
      rateHz: wav.readUInt32LE(24),
      bits: wav.readUInt16LE(34),
      headerBytes: wav.indexOf('data') + 8,
    }).toEqual({channels: 1, rateHz: 48000, bits: 16, headerBytes: 44});
  });

  it('lasts 60 ms, and is near full scale within 0.2 ms', () => {
    expect((wav.length - 44) / 2 / 48).toBe(60);
    const opening = Array.from({length: 9}, (_, frame) =>
      wav.readInt16LE(44 + frame * 2),
    );
    expect(Math.max(...opening)).toBeGreaterThan(0.9 * 0x7fff);
  });
});

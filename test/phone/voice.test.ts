import {launch, nativeError, settle, stateOf, SYSTEMS, type OS} from './launch';

function withEnglishVoice(os: OS) {
  const {phone, native, emit} = launch(os);
  const engine = native.TextToSpeech;
  // Android's id is the text's hash as a string; iOS's is a number.
  const idOf = (id: number) => (os === 'android' ? String(id) : id);
  engine.voices.mockResolvedValue([
    {id: 'kate', language: 'en-GB', quality: 300},
  ]);
  engine.speak.mockResolvedValue(idOf(83010));
  return {
    voice: phone.voice,
    engine,
    report: (event: string, id = 83010) =>
      emit(`tts-${event}`, {utteranceId: idOf(id)}),
  };
}

async function saying(os: OS) {
  const phone = withEnglishVoice(os);
  const said = phone.voice.say('Set', 'en');
  expect(await stateOf(said)).toBe('pending');
  return {...phone, said};
}

describe.each(SYSTEMS)('the voice on %s', os => {
  it('knows which languages it speaks, and refuses the rest', async () => {
    const {voice, engine} = withEnglishVoice(os);
    expect(await voice.speaks('en')).toBe(true);
    expect(await voice.speaks('sw')).toBe(false);
    await expect(voice.say('Tayari', 'sw')).rejects.toThrow('No offline voice');
    expect(engine.speak).not.toHaveBeenCalled();
  });

  it('notices that a voice was removed', async () => {
    const {voice, engine} = await saying(os);
    engine.voices.mockResolvedValue([]);
    expect(await voice.speaks('en')).toBe(false);
    expect(await stateOf(voice.say('Set', 'en'))).toBe('rejected');
  });

  it('resolves when its own line ends, and stops listening', async () => {
    const {engine, report, said} = await saying(os);
    expect(engine.setDefaultVoice).toHaveBeenCalledWith('kate');
    await report('start');
    await report('finish', 7);
    expect(await stateOf(said)).toBe('pending');
    await report('finish');
    expect(await stateOf(said)).toBe('resolved');
    expect(engine.removeListeners).toHaveBeenCalledTimes(
      engine.addListener.mock.calls.length,
    );
  });

  it('starts the next line without loading the voice again', async () => {
    const {voice, engine} = await saying(os);
    voice.say('False start', 'en');
    await settle();
    expect(engine.speak).toHaveBeenCalledTimes(2);
    expect(engine.voices).toHaveBeenCalledTimes(1);
    expect(engine.setDefaultVoice).toHaveBeenCalledTimes(1);
  });

  it('stops mid-word', async () => {
    const {voice, engine, said} = await saying(os);
    voice.stop();
    expect(await stateOf(said)).toBe('resolved');
    expect(engine.stop.mock.calls).toEqual([os === 'ios' ? [false] : []]);
  });

  it('never begins a line that was stopped first', async () => {
    const {voice, engine} = withEnglishVoice(os);
    const said = voice.say('Set', 'en');
    voice.stop();
    await said;
    await settle();
    expect(engine.speak).not.toHaveBeenCalled();
  });

  it("does not take a stopped line's late end for that of the same words", async () => {
    const {voice, report} = await saying(os);
    voice.stop();
    const saidAgain = voice.say('Set', 'en');
    await settle();
    await report('cancel');
    expect(await stateOf(saidAgain)).toBe('pending');
  });

  it('rejects a line that the engine refuses', async () => {
    const {voice, engine} = withEnglishVoice(os);
    engine.speak.mockRejectedValue(nativeError('service_error'));
    await expect(voice.say('Set', 'en')).rejects.toThrow('service_error');
  });
});

it('rejects a line that fails on Android after it was queued', async () => {
  const {report, said} = await saying('android');
  await report('error');
  await expect(said).rejects.toThrow('engine failed');
});

it('does not ask iOS for an event that it lacks', async () => {
  const {engine} = await saying('ios');
  expect(engine.addListener).not.toHaveBeenCalledWith('tts-error');
});

it('speaks no language on an Android with no engine', async () => {
  const {voice, engine} = withEnglishVoice('android');
  engine.getInitStatus.mockRejectedValue(nativeError('no_engine'));
  engine.stop.mockRejectedValue(nativeError('no_engine'));
  voice.stop();
  expect(await voice.speaks('en')).toBe(false);
});

import {launch, stateOf, SYSTEMS} from './launch';

describe.each(SYSTEMS)('a cue on %s', os => {
  beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));
  afterEach(() => jest.useRealTimers());

  function requested() {
    const {phone, native} = launch(os);
    const player = native.RNSound;
    const played = phone.cues.play('recall');
    const [file, key, , onPrepared] = player.prepare.mock.calls[0];
    return {
      phone,
      player,
      played,
      file,
      key,
      load: () => onPrepared(null, {duration: 0.23}),
      failToLoad: () => onPrepared({code: os === 'ios' ? 'ENSOSSTATUS' : -1}),
      finish: (success: boolean) => player.play.mock.calls[0][1](success),
    };
  }

  it('is found in the app bundle', () => {
    expect(requested().file).toBe(
      os === 'ios' ? '/Offblocks.app/cue_recall.wav' : 'cue_recall',
    );
  });

  it('resolves at its end, and is released', async () => {
    const {player, played, key, load, finish} = requested();
    load();
    expect(await stateOf(played)).toBe('pending');
    finish(true);
    expect(await stateOf(played)).toBe('resolved');
    expect(player.release.mock.calls).toEqual([[key]]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('is released once when stopped just as it ends', async () => {
    const {phone, player, played, load, finish} = requested();
    load();
    phone.cues.stop();
    finish(false);
    await played;
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it('never sounds if stopped while loading', async () => {
    const {phone, player, played, load} = requested();
    phone.cues.stop();
    await played;
    load();
    expect(player.play).not.toHaveBeenCalled();
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it('is released if the system pauses it, so that it cannot resume', async () => {
    const {player, played, load} = requested();
    load();
    jest.advanceTimersByTime(1230);
    await played;
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it('rejects if it cannot load', async () => {
    const {played, failToLoad} = requested();
    failToLoad();
    await expect(played).rejects.toThrow('did not load');
  });

  it('rejects if it cannot play', async () => {
    const {played, load, finish} = requested();
    load();
    finish(false);
    await expect(played).rejects.toThrow('did not play');
  });
});

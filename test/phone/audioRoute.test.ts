import type {Outputs} from '../../src/device/phone/specs/NativeStartAudio';
import {launch, settle} from './launch';

// The earpiece, the speaker and telephony.
const BUILT_IN = ['1', '2', '18'];

const android = (routed: string[], ...attached: string[]): Outputs => ({
  routed,
  attached: [...BUILT_IN, ...attached],
});
const ios = (...routed: string[]): Outputs => ({routed, attached: []});

const {phone, native} = launch('android');

describe('the current route', () => {
  function routeFor(outputs: Outputs) {
    native.StartAudio.getOutputs.mockResolvedValue(outputs);
    return phone.audioRoute.current();
  }

  it.each([
    ['speaker', '2 24 Speaker'],
    ['wired', '3 4 5 6 11 12 19 22 Headphones LineOut USBAudio'],
    ['bluetooth', '7 8 23 26 27 30 33'],
    ['bluetooth', 'BluetoothA2DPOutput BluetoothHFP BluetoothLE'],
    ['other', '9 25 99 AirPlay CarAudio HDMIOutput'],
  ])('is %s for %s', async (route, types) => {
    for (const type of types.split(' ')) {
      expect(await routeFor({routed: [type], attached: []})).toBe(route);
    }
  });

  it.each([
    ['speaker', 'nothing', android([])],
    ['speaker', 'a watch that takes calls', android([], '7')],
    ['wired', 'headphones', android([], '4')],
    ['bluetooth', 'earbuds and a cable', android([], '4', '7', '8')],
  ])(
    'is %s on an idle, older Android with %s attached',
    async (route, _, outputs) => {
      expect(await routeFor(outputs)).toBe(route);
    },
  );

  it('is where media goes, whatever is attached', async () => {
    expect(await routeFor(android(['2'], '8'))).toBe('speaker');
  });

  it('is not a timed one when the phone names no output', async () => {
    expect(await routeFor(ios())).toBe('other');
  });
});

describe('route changes', () => {
  async function changesOver(first: Outputs, ...later: Outputs[]) {
    native.StartAudio.getOutputs.mockResolvedValue(first);
    const listener = jest.fn();
    const unsubscribe = phone.audioRoute.onChange(listener);
    await settle();
    later.forEach(native.StartAudio.onOutputsChange.emit);
    unsubscribe();
    native.StartAudio.onOutputsChange.emit(ios('AirPlay'));
    return listener.mock.calls.flat();
  }

  it('are reported once each', async () => {
    const changes = await changesOver(
      android(['2']),
      android(['2'], '8'),
      android(['8'], '8'),
      android([]),
      android(['2']),
    );
    expect(changes).toEqual(['bluetooth', 'speaker']);
  });

  it('are seen across a moment with no route', async () => {
    expect(await changesOver(ios('Speaker'), ios(), ios('Headphones'))).toEqual(
      ['wired'],
    );
    expect(
      await changesOver(
        android(['2'], '8'),
        android([], '8'),
        android(['8'], '8'),
      ),
    ).toEqual(['bluetooth']);
  });

  it('are seen on an idle, older Android', async () => {
    expect(await changesOver(android([]), android([], '8'))).toEqual([
      'bluetooth',
    ]);
  });

  it('do not include an iOS category change', async () => {
    expect(await changesOver(ios('Speaker'), ios('Speaker'))).toEqual([]);
  });

  it('do not include opening and closing our own output', async () => {
    const idle = android([], '4', '8');
    expect(await changesOver(idle, android(['4'], '4', '8'), idle)).toEqual([]);
  });
});

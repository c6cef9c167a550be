import type {Route} from '../types';
import type {Outputs} from './specs/NativeStartAudio';

const ROUTE_BY_TYPE: Record<string, Route> = {
  // Android's AudioDeviceInfo types
  2: 'speaker',
  24: 'speaker', // the same speaker, level-limited
  3: 'wired', // headset
  4: 'wired', // headphones
  5: 'wired', // analogue line
  6: 'wired', // digital line
  11: 'wired', // USB device
  12: 'wired', // USB accessory
  19: 'wired', // auxiliary line
  22: 'wired', // USB headset
  7: 'bluetooth', // hands-free
  8: 'bluetooth', // A2DP
  23: 'bluetooth', // hearing aid
  26: 'bluetooth', // LE headset
  27: 'bluetooth', // LE speaker
  30: 'bluetooth', // LE broadcast
  33: 'bluetooth', // LE hearing aid
  // iOS's AVAudioSession port types
  Speaker: 'speaker',
  Headphones: 'wired',
  LineOut: 'wired',
  USBAudio: 'wired',
  BluetoothA2DPOutput: 'bluetooth',
  BluetoothHFP: 'bluetooth',
  BluetoothLE: 'bluetooth',
};

// Android lists these as attached while media plays elsewhere: an unknown type,
// the earpiece, a hands-free link (such as a watch), FM, telephony and screen capture.
const ATTACHED_WITHOUT_MEDIA = ['0', '1', '7', '14', '18', '25'];

// Of several outputs, the one with the least certain delay counts.
const PRECEDENCE: Route[] = ['bluetooth', 'other', 'wired', 'speaker'];

function routeAmong(types: string[]): Route {
  const routes = types.map(type => ROUTE_BY_TYPE[type] ?? 'other');
  return PRECEDENCE.find(route => routes.includes(route)) ?? 'other';
}

export const isRouted = ({routed}: Outputs) => routed.length > 0;

const likelyRoute = ({attached}: Outputs) =>
  routeAmong(attached.filter(type => !ATTACHED_WITHOUT_MEDIA.includes(type)));

export const routeOf = (outputs: Outputs): Route =>
  isRouted(outputs) ? routeAmong(outputs.routed) : likelyRoute(outputs);

/** Learning the true route on opening our output, or losing it again, is no move. */
export function hasMoved(before: Outputs, after: Outputs): boolean {
  const read = isRouted(before) && isRouted(after) ? routeOf : likelyRoute;
  return read(before) !== read(after);
}

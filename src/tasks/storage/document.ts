import * as v from 'valibot';
import type {Store} from '../../device/types';
import {copyAside, tryRead, tryWrite, UNREAD} from './access';
import {
  FORMAT,
  isFields,
  isNewer,
  MAX_VALUE_LENGTH,
  parseFields,
  type Fields,
} from './format';
import {createQueue} from './queue';

export type DocumentProblem = 'unread' | 'newer' | 'damaged';

export interface DocumentReading<Value> {
  value: Value | null;
  problem: DocumentProblem | null;
}

export interface StoredDocument<Value> {
  /** Never rejects. Damage is reported by the read that finds it. */
  read(): Promise<DocumentReading<Value>>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

interface Found<Value> extends DocumentReading<Value> {
  replaceable: boolean;
  envelope?: Fields;
}

/** Carries over the fields that a later release stored and the schema dropped. */
function withUnknownFields(next: unknown, {value, envelope}: Found<unknown>) {
  const stored = envelope?.value;
  if (!isFields(next) || !isFields(stored) || !isFields(value)) {
    return next;
  }
  const unknown = Object.entries(stored).filter(([name]) => !(name in value));
  return {...Object.fromEntries(unknown), ...next};
}

/** One value under one key. */
export function createDocument<Value>(
  store: Store,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): StoredDocument<Value> {
  const inTurn = createQueue();

  async function inspect(): Promise<Found<Value>> {
    const text = await tryRead(store, key);
    if (text === UNREAD) {
      return {value: null, problem: 'unread', replaceable: false};
    }
    if (text === null) {
      return {value: null, problem: null, replaceable: true};
    }
    const envelope = parseFields(text) ?? {};
    if (isNewer(envelope)) {
      return {value: null, problem: 'newer', replaceable: false};
    }
    const parsed = v.safeParse(schema, envelope.value);
    if (envelope.format === FORMAT && parsed.success) {
      return {value: parsed.output, problem: null, replaceable: true, envelope};
    }
    const replaceable = await copyAside(store, key, text);
    if (replaceable) {
      await tryWrite(store, key, null);
    }
    return {value: null, problem: 'damaged', replaceable};
  }

  function encode(value: Value, found: Found<Value>) {
    const text = JSON.stringify({
      ...found.envelope,
      format: FORMAT,
      value: withUnknownFields(value, found),
    });
    if (
      text.length > MAX_VALUE_LENGTH ||
      !v.is(schema, parseFields(text)?.value)
    ) {
      throw new Error(`The value for "${key}" would not read back`);
    }
    return text;
  }

  const replace = (textFor: (found: Found<Value>) => string | null) =>
    inTurn(async () => {
      const found = await inspect();
      if (!found.replaceable) {
        throw new Error(`"${key}" is ${found.problem}, so it is left as it is`);
      }
      if ((await tryWrite(store, key, textFor(found))) !== 'written') {
        throw new Error(`Could not write "${key}"`);
      }
    });

  return {
    async read() {
      const {value, problem} = await inTurn(inspect);
      return {value, problem};
    },
    write: value => replace(found => encode(value, found)),
    clear: () => replace(() => null),
  };
}

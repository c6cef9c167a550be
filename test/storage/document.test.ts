import * as v from 'valibot';
import {createDocument} from '../../src/tasks/storage/document';
import {times} from './builders';
import {createFaultyStore} from './faultyStore';

const schema = v.object({lane: v.number(), note: v.optional(v.string())});

function open(text?: string) {
  const store = createFaultyStore(text === undefined ? {} : {blocks: text});
  return {store, ...createDocument(store, 'blocks', schema)};
}

test('writes and clears land in the order they were asked for', async () => {
  const {read, write, clear, store} = open();
  expect(await read()).toEqual({value: null, problem: null});
  await Promise.all([clear(), ...times(200, lane => write({lane}))]);
  expect(await read()).toEqual({value: {lane: 199}, problem: null});
  await Promise.all([write({lane: 1}), clear()]);
  expect(store.values.size).toBe(0);
});

test('an unread value is replaced only once it can be read', async () => {
  const text = '{"format":1,"value":{"lane":4}}';
  const {read, write, clear, store} = open(text);
  store.failReadsOf('blocks');
  expect(await read()).toEqual({value: null, problem: 'unread'});
  await expect(write({lane: 5})).rejects.toThrow('unread');
  await expect(clear()).rejects.toThrow('unread');
  expect(store.values.get('blocks')).toBe(text);

  store.mend();
  await write({lane: 5});
  expect((await read()).value).toEqual({lane: 5});
});

test('a newer value is never replaced', async () => {
  const text = '{"format":2,"value":{"lane":4}}';
  const {read, write, clear, store} = open(text);
  await expect(write({lane: 5})).rejects.toThrow('newer');
  await expect(clear()).rejects.toThrow('newer');
  expect(await read()).toEqual({value: null, problem: 'newer'});
  expect(store.values.get('blocks')).toBe(text);
});

test.each(['', '{"format":1,"val', '{"format":1,"value":{"lane":"4"}}', '[]'])(
  'the damaged text "%s" is set aside and reported once',
  async text => {
    const {read, store} = open(text);
    expect(await read()).toEqual({value: null, problem: 'damaged'});
    expect(await read()).toEqual({value: null, problem: null});
    expect([...store.values]).toEqual([['blocks.damaged.1', text]]);
  },
);

test('damaged text is replaced only once it is set aside', async () => {
  const {write, store} = open('torn');
  store.faultFor = ({key}) => key !== 'blocks' && 'fail';
  await expect(write({lane: 5})).rejects.toThrow('damaged');
  expect(store.values.get('blocks')).toBe('torn');
  store.mend();
  await write({lane: 5});
  expect(store.values.get('blocks.damaged.1')).toBe('torn');
});

test('a write rejects unless it landed and will read back', async () => {
  const {read, write, store} = open();
  store.failWrites('landed');
  await write({lane: 4});
  await expect(write({lane: Infinity})).rejects.toThrow('read back');
  store.failWrites();
  await expect(write({lane: 5})).rejects.toThrow('Could not write');
  expect((await read()).value).toEqual({lane: 4});
});

test('unknown fields survive a write, and known ones can be dropped', async () => {
  const {write, store} = open(
    '{"format":1,"by":"2.0","value":{"lane":4,"note":"wet","spikes":6}}',
  );
  await write({lane: 5});
  expect(JSON.parse(store.values.get('blocks')!)).toEqual({
    format: 1,
    by: '2.0',
    value: {lane: 5, spikes: 6},
  });
});

import {useEffect, useState} from 'react';
import {ROUTES} from '../../src/device/types';
import {parseRecording} from './recording';
import type {Controls, Rig} from './rig';

type NamesOf<Value> = {
  [Name in keyof Controls]: Controls[Name] extends Value ? Name : never;
}[keyof Controls];

const STARTS_OPEN = matchMedia('(width >= 840px)').matches;

function useSpaceBarPush({script}: Rig) {
  useEffect(() => {
    function push(event: KeyboardEvent) {
      // Outside a start, the space bar types and presses as usual.
      if (event.code === 'Space' && script.live().sensors > 0) {
        event.preventDefault();
        event.stopPropagation();
        script.pushOffNow();
      }
    }
    window.addEventListener('keydown', push, true);
    return () => window.removeEventListener('keydown', push, true);
  }, [script]);
}

export function RigPanel({rig}: {rig: Rig}) {
  const [controls, setControls] = useState(rig.controls);
  const [replay, setReplay] = useState('');
  const set = (patch: Partial<Controls>) => setControls(rig.set(patch));
  const restart = () => location.reload();
  useSpaceBarPush(rig);

  const delay = (label: string, name: NamesOf<number | null>) => (
    <label>
      {label}
      <input
        type="number"
        placeholder="off"
        value={controls[name] ?? ''}
        onChange={({target}) =>
          set({[name]: target.value === '' ? null : target.valueAsNumber})
        }
      />
    </label>
  );
  const tick = (label: string, name: NamesOf<boolean>) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={controls[name]}
        onChange={({target}) => set({[name]: target.checked})}
      />
    </label>
  );
  const menu = <Name extends NamesOf<string | number>>(
    label: string,
    name: Name,
    options: readonly Controls[Name][],
    onChosen?: () => void,
  ) => (
    <label>
      {label}
      <select
        value={controls[name]}
        onChange={({target}) => {
          set({[name]: options[target.selectedIndex]});
          onChosen?.();
        }}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );

  async function loadRecording(file: File | undefined) {
    rig.script.replay(null);
    try {
      rig.script.replay(file ? parseRecording(await file.text()) : null);
      setReplay(file ? `Each start replays ${file.name}.` : '');
    } catch (error) {
      setReplay((error as Error).message);
    }
  }

  return (
    <details open={STARTS_OPEN}>
      <summary>Test rig</summary>
      <p>
        Stands in for the phone and the athlete. Clear the first box to react
        yourself, with the space bar.
      </p>
      <fieldset>
        <legend>On the blocks</legend>
        {delay('Push off after each tone, ms', 'pushOffAfterMs')}
        {delay('Move in the hold, ms after the command', 'moveInHoldAfterMs')}
        <button onClick={rig.script.pushOffNow}>
          Push off now (space bar)
        </button>
        <label>
          Replay a CSV
          <input
            type="file"
            accept=".csv"
            onChange={({target}) => {
              loadRecording(target.files?.[0]);
              target.value = '';
            }}
          />
        </label>
        {replay && (
          <p>
            {replay}{' '}
            <button onClick={() => loadRecording(undefined)}>Clear</button>
          </p>
        )}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {menu('Route', 'route', ROUTES)}
        {menu('Volume', 'volume', [0, 0.2, 0.5, 0.8, 1])}
        {tick('Silent mode', 'silent')}
        {menu('Speech', 'voice', ['speaks', 'fails', 'hangs'])}
        {tick('Has an accelerometer', 'sensorPresent')}
        {menu('Sample rate, Hz', 'sampleRateHz', [25, 40, 60, 100, 200, 400])}
        {menu('Clock speed, ×', 'speed', [1, 5, 20, 50])}
        {menu('Text size, ×', 'textScale', [1, 1.2, 1.5, 2], restart)}
      </fieldset>
      <fieldset>
        <legend>Storage</legend>
        {menu('Failing', 'storageFault', ['none', 'writes', 'reads'])}
        <button onClick={() => rig.storeSampleSquad().then(restart)}>
          Load a sample squad
        </button>
        <button onClick={() => rig.erase().then(restart)}>
          Erase everything
        </button>
      </fieldset>
    </details>
  );
}

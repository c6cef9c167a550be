import type {VisitContext} from './context';

const FAST_CLOCK = {speed: 50};
const PAUSED_CLOCK = {speed: 0.001};

/** Keeps the phase that begins with the next sound on screen. */
async function pauseClockAtNextSound({app}: VisitContext) {
  await app.page.evaluate(controls => {
    const unsubscribe = window.rig.script.onSound(({kind}) => {
      if (['cue', 'line', 'tone'].includes(kind)) {
        unsubscribe();
        window.rig.set(controls);
      }
    });
  }, PAUSED_CLOCK);
}

async function visitStartSequence(context: VisitContext) {
  const {app, inspect, tapButton, waitForText} = context;
  await inspect('timer ready');
  await app.setRig(PAUSED_CLOCK);
  await tapButton('timer.start');
  await inspect('timer countdown');
  await pauseClockAtNextSound(context);
  await app.setRig(FAST_CLOCK);
  await waitForText('voice.marks');
  await inspect('timer marks');
  await pauseClockAtNextSound(context);
  await app.setRig(FAST_CLOCK);
  await waitForText('voice.set');
  await inspect('timer set');
  await app.setRig(FAST_CLOCK);
  await waitForText('timer.verdicts.elite');
  await inspect('timer elite');
  await tapButton('common.save');
  await inspect('first save');
  await tapButton('common.close');
}

async function visitOtherVerdicts(context: VisitContext) {
  const {app, inspect, tapButton, waitForText} = context;
  const controlsByVerdict = [
    ['slow', {pushOffAfterMs: 240}],
    ['false_start', {pushOffAfterMs: 90}],
    ['no_motion', {pushOffAfterMs: null}],
    ['suppressed', {route: 'bluetooth', volume: 0}],
  ] as const;
  for (const [verdict, controls] of controlsByVerdict) {
    await app.setRig(controls);
    await tapButton('common.retry');
    await waitForText(`timer.verdicts.${verdict}`);
    await inspect(`timer ${verdict}`);
  }
  await tapButton('common.discard');
  await waitForText('timer.muted');
  await inspect('timer notices');
  await app.setRig({route: 'speaker', volume: 0.8});
}

async function visitCalibration(context: VisitContext) {
  const {app, inspect, tapButton, tapText, waitForText} = context;
  await tapButton('options.title');
  await inspect('options');
  await tapText('calibration.title');
  await inspect('calibration');
  await app.setRig({pushOffAfterMs: 60, ...PAUSED_CLOCK});
  await tapButton('timer.start');
  await inspect('calibration count-in');
  await app.setRig({speed: 10});
  await waitForText('calibration.verdicts.doubtful');
  await inspect('calibration result');
  await tapButton('common.back');
  await inspect('unsaved changes');
  await tapButton('common.discard');
  await tapButton('common.back');
  await app.setRig({pushOffAfterMs: 150, ...FAST_CLOCK});
}

export async function visitTimerStates(context: VisitContext) {
  await visitStartSequence(context);
  await visitOtherVerdicts(context);
  await visitCalibration(context);
}

export async function visitDrillStates(context: VisitContext) {
  const {app, t, inspect, tapButton, waitForText} = context;
  await tapButton('drill.title');
  await tapButton('drill.pickAll');
  await inspect('drill setup');
  await tapButton('drill.begin');
  await waitForText('drill.skip');
  await inspect('drill ready');
  for (const pushOffAfterMs of [171, 148, 105]) {
    await app.setRig({pushOffAfterMs});
    await tapButton('timer.start');
    await app.getByRole('button', t('drill.skip')).click({trial: true});
  }
  await inspect('drill result');
  await tapButton('drill.end');
  await inspect('drill end');
  await tapButton('drill.end');
  await waitForText('drill.summary');
  await inspect('drill summary');
  await tapButton('common.back');
}

import type {VisitContext} from './context';

export async function visitSettingsStates(context: VisitContext) {
  const {app, t, inspect, tapButton, waitForText} = context;
  await app.setRig({storageFault: 'reads'});
  await app.restart();
  await waitForText('storage.unread');
  await inspect('storage unread');
  await app.setRig({storageFault: 'none'});
  await tapButton('common.retry');

  await tapButton('common.menu');
  // A trial click waits for the menu's opening animation to end.
  await app.getByRole('button', t('settings.title')).click({trial: true});
  await inspect('side menu');
  await tapButton('settings.title');
  await waitForText('settings.appearance');
  await inspect('settings');
  await tapButton('about.title');
  await inspect('about');
}

import type {AppDriver} from './AppDriver';

/** Opens the Athletes screen and adds one athlete for each of `names`. */
export async function addAthletes(app: AppDriver, names: readonly string[]) {
  await app.openScreen('Athletes');
  for (const name of names) {
    await app.tapButton('Add athlete');
    await app.fillField('Name', name);
    await app.tapButton('Save');
    await app.getByRole('button', `Edit athlete: ${name}`).waitFor();
  }
}

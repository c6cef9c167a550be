import type {Page} from '@playwright/test';
import type {Controls} from '../../../dev/rig/rig';

type Role = Parameters<Page['getByRole']>[0];

/** A string matches the whole accessible name or text. */
type Matcher = string | RegExp;

/** Operates the app through its screens, and the device through the test rig. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens the app. The clock runs at 20× unless `controls.speed` is given. */
  async launch(controls: Partial<Controls> = {}) {
    await this.page.addInitScript(
      json => {
        sessionStorage.rig ??= json;
      },
      JSON.stringify({speed: 20, ...controls}),
    );
    await this.restart();
  }

  /** A cold start that keeps the stored data and the rig's controls. */
  async restart() {
    await this.page.goto('/');
    await this.getByTestId('dial').waitFor();
  }

  async setRig(controls: Partial<Controls>) {
    await this.page.evaluate(patch => window.rig.set(patch), controls);
  }

  async loadSampleSquad(size: {athletes: number; records: number}) {
    await this.page.evaluate(
      counts => window.rig.storeSampleSquad(counts),
      size,
    );
    await this.restart();
  }

  /** The open dialog if there is one, otherwise the app. Excludes the rig. */
  get activeLayer() {
    return this.page.locator('#app, [aria-modal="true"]').last();
  }

  getByRole(role: Role, name?: Matcher) {
    return this.activeLayer.getByRole(role, {name, exact: true});
  }

  getByText(text: Matcher) {
    return this.activeLayer
      .getByText(text, {exact: true})
      .filter({visible: true});
  }

  getByTestId(testId: string) {
    return this.activeLayer.getByTestId(testId).filter({visible: true});
  }

  async tapButton(name: Matcher) {
    await this.getByRole('button', name).click();
  }

  async fillField(name: Matcher, text: string) {
    await this.getByRole('textbox', name).fill(text);
  }

  async selectRadio(name: Matcher) {
    await this.getByRole('radio', name).click();
  }

  /** Opens the dropdown named `label` and selects `option` in its dialog. */
  async selectDropdownOption(label: string, option: Matcher) {
    await this.tapButton(new RegExp(`^${label}: `));
    await this.selectRadio(option);
  }

  /** Navigates through the side menu and waits for the menu to close. */
  async openScreen(title: string, menuLabel = 'Menu') {
    await this.tapButton(menuLabel);
    await this.getByRole('navigation')
      .getByRole('button', {name: title, exact: true})
      .click();
    await this.getByRole('heading', title).waitFor();
  }
}

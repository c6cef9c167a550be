export interface Control {
  kind: 'button' | 'textField' | 'select' | 'slider';
  name: string;
}

export interface ScreenState {
  /** Visible text, accessible labels and field values. */
  text: string;
  hasDialog: boolean;
  /** True while a start or a calibration is running. */
  isMeasuring: boolean;
  /** The enabled controls of the top layer: a dialog, the menu or the screen. */
  controls: Control[];
}

export interface Action {
  /** An index into the `controls` of the latest `ScreenState`. */
  controlIndex: number;
  /** The new value of a text field. */
  text: string;
  /** From 0 to 1: the option of a select, or the position along a slider. */
  fraction: number;
}

/**
 * Runs in the page, so it must not reference module scope. It dispatches DOM
 * events because Playwright's actionability checks take several frames each.
 */
export function createScreenProbe() {
  const controlSelector =
    'input, select, [role="button"], [role="radio"], [role="checkbox"], [role="switch"], [role="tab"], [role="slider"]';
  let controlElements: HTMLElement[] = [];

  const findVisible = (root: ParentNode, selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        !element.closest('[aria-hidden="true"]') && element.checkVisibility(),
    );

  function getControlKind(element: HTMLElement): Control['kind'] {
    if (element instanceof HTMLInputElement) {
      return 'textField';
    }
    if (element instanceof HTMLSelectElement) {
      return 'select';
    }
    return element.role === 'slider' ? 'slider' : 'button';
  }

  const readLayerText = (layer: HTMLElement) => [
    layer.innerText,
    ...findVisible(layer, '[aria-label]').map(element => element.ariaLabel),
    ...[...layer.querySelectorAll('input')].map(input => input.value),
  ];

  function readState(): ScreenState {
    const layers = findVisible(
      document,
      '#app, [role="navigation"], [aria-modal="true"]',
    );
    const topLayer = layers.at(-1) ?? document.body;
    controlElements = findVisible(topLayer, controlSelector).filter(
      element => element.ariaDisabled !== 'true',
    );
    return {
      text: layers.flatMap(readLayerText).join('\n'),
      hasDialog: topLayer.ariaModal === 'true',
      isMeasuring: window.rig.script.live().sensors > 0,
      controls: controlElements.map(element => ({
        kind: getControlKind(element),
        name: element.ariaLabel ?? element.textContent ?? '',
      })),
    };
  }

  function tapSlider(slider: HTMLElement, fraction: number) {
    const {left, top, width, height} = slider.getBoundingClientRect();
    const eventOptions = {
      bubbles: true,
      clientX: left + width * fraction,
      clientY: top + height / 2,
    };
    slider.dispatchEvent(new MouseEvent('mousedown', eventOptions));
    slider.dispatchEvent(new MouseEvent('mouseup', eventOptions));
  }

  async function performAction({controlIndex, text, fraction}: Action) {
    const element = controlElements[controlIndex];
    if (!element) {
      throw new RangeError(`No control at index ${controlIndex}`);
    }
    element.focus();
    if (element instanceof HTMLInputElement) {
      element.select();
      document.execCommand('insertText', false, text);
    } else if (element instanceof HTMLSelectElement) {
      element.selectedIndex = Math.floor(fraction * element.length);
      element.dispatchEvent(new Event('change', {bubbles: true}));
    } else if (element.role === 'slider') {
      tapSlider(element.firstElementChild as HTMLElement, fraction);
    } else {
      element.click();
    }
    // Yields to the event loop, so that React commits the update.
    await new Promise(resolve => setTimeout(resolve));
    return readState();
  }

  return {readState, performAction};
}

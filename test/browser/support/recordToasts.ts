import type {Page} from '@playwright/test';

/** Icons are rendered as private-use characters. */
const ICON_GLYPHS = /\p{Private_Use}/gu;

/**
 * Records toast messages until the next page load, so that an assertion does
 * not race a toast's timeout. Returns a getter for the distinct messages.
 */
export async function recordToasts(page: Page) {
  const messagesHandle = await page.evaluateHandle(() => {
    const messages = new Set<string>();
    new MutationObserver(() => {
      document
        .querySelectorAll('#app [role="status"]')
        .forEach(element => messages.add(element.textContent ?? ''));
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return messages;
  });
  return async function getMessages() {
    const texts = await messagesHandle.evaluate(messages => [...messages]);
    return texts.map(text => text.replace(ICON_GLYPHS, ''));
  };
}

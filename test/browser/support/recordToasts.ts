import type {Page} from '@playwright/test';

/**
 * Records toast messages until the next page load, so that an assertion does
 * not race a toast's timeout. Returns a getter for the distinct messages.
 */
export async function recordToasts(page: Page) {
  const messagesHandle = await page.evaluateHandle(() => {
    const messages = new Set<string>();
    new MutationObserver(() => {
      document
        .querySelectorAll('#app [role="status"] > :not([aria-hidden])')
        .forEach(element => messages.add(element.textContent ?? ''));
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return messages;
  });
  return () => messagesHandle.evaluate(messages => [...messages]);
}

/**
 * An init script that makes the side menu open and close at once. A duration of 0
 * would suppress the transitionend event that the drawer needs.
 */
export function shortenTransitions() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[style*="transition"] {transition-duration: 1ms !important}',
  );
  document.adoptedStyleSheets.push(styleSheet);
}

#panel {
  position: fixed;
  z-index: 1;
  top: 0;
  left: 50%;
  translate: -50%;
  max-height: 100dvh;
  overflow-y: auto;
  border-radius: 0 0 10px 10px;
  background: light-dark(#fff, #24272b);
  color: light-dark(#14202e, #f4f6f8);
  accent-color: light-dark(#133e87, #8db6ff);
  box-shadow: 0 2px 8px #0003;
  font:
    13px/1.35 Inter-Regular,
    sans-serif;

  details[open] {
    width: min(318px, 100vw - 32px);
    padding: 12px 16px;
  }

  details:not([open]) summary {
    padding: 0 10px;
    font-size: 10px;
  }

  summary {
    font-family: Inter-Bold, sans-serif;
    font-size: 17px;
    cursor: pointer;
  }

  p {
    margin: 4px 0;
    color: light-dark(#4a586b, #b6bec8);
  }

  fieldset {
    display: grid;
    gap: 6px;
    min-width: 0;
    margin: 10px 0 0;
    padding: 6px 0 0;
    border: 0;
    border-top: 1px solid #8884;
  }

  legend {
    padding: 0 8px 0 0;
    font-family: Inter-SemiBold, sans-serif;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 24px;
  }

  button,
  select,
  input[type='number'],
  ::file-selector-button {
    padding: 5px 8px;
    border: 1px solid #8886;
    border-radius: 7px;
    background: light-dark(#eaf8ff, #30363d);
    color: inherit;
    font: inherit;
  }

  input[type='number'] {
    width: 64px;
  }

  input[type='file'] {
    width: 190px;
    font: inherit;
  }

  button {
    cursor: pointer;
  }

  @media (width >= 840px) {
    top: 50%;
    left: calc(50% + 40px);
    translate: 0 -50%;
    max-height: calc(100dvh - 24px);
    border-radius: 10px;
  }
}

@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: FontAwesome7Free-Solid;
  src: url('@react-native-vector-icons/fontawesome-free-solid/fonts/fa-solid-900.ttf');
}

:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#dde3e8, #101214);
}

/* The divs under body are the app's dialogs, which belong in its frame too. */
#app,
body > div:not(:empty) {
  position: fixed;
  inset: 0;
  display: flex;
  contain: strict;
}

@media (width >= 840px) {
  #app,
  body > div:not(:empty) {
    inset: 20px auto 20px calc(50% - 385px);
    width: 390px;
    max-height: 844px;
    margin-block: auto;
    border-radius: 26px;
  }

  #app {
    box-shadow:
      0 0 0 8px #20262e,
      0 16px 40px #0005;
  }
}

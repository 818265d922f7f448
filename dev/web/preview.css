@font-face {
  font-family: Montserrat-Bold;
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}
@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../../src/assets/fonts/Montserrat-SemiBold.ttf');
}
@font-face {
  font-family: Roboto-Regular;
  src: url('../../src/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Italic;
  src: url('../../src/assets/fonts/Roboto-Italic.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../src/assets/fonts/Roboto-Medium.ttf');
}

html,
body {
  background: #d9dbe0;
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  height: 100%;
  margin: 0 auto;
  max-width: 430px;
  overflow: clip;
}

dialog {
  border: 0;
  border-radius: 16px;
  box-sizing: border-box;
  font-family: Roboto-Regular, sans-serif;
  margin-bottom: 12px;
  width: 400px;
}

dialog pre {
  font: inherit;
  max-height: 50vh;
  overflow: auto;
  white-space: pre-wrap;
}

.date-time-picker {
  font:
    16px Roboto-Regular,
    sans-serif;
  padding: 12px;
}

/* As in React Native, where nothing shrinks by default. */
svg {
  flex-shrink: 0;
}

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

.notification-tray {
  font:
    14px/20px Roboto-Regular,
    sans-serif;
  inset: 0 0 auto;
  pointer-events: none;
  position: fixed;
}

.notification-tray a {
  background: #2b2d33;
  color: #fff;
  display: block;
  overflow: hidden;
  pointer-events: auto;
  text-decoration: none;
  text-overflow: ellipsis;
}

.notification-tray a::before {
  content: attr(data-title);
  font-family: Roboto-Medium, sans-serif;
}

/* In a phone-sized window, the newest title takes the status bar's position. */
@media (width < 1000px) {
  .notification-tray a {
    border-radius: 0 0 12px 12px;
    margin: 0 auto;
    max-width: 40%;
    padding: 2px 12px;
    white-space: nowrap;
  }

  .notification-tray a + a,
  .test-notification {
    display: none;
  }
}

@media (width >= 1000px) {
  .notification-tray {
    inset: 12px 12px auto auto;
    width: 260px;
  }

  .notification-tray a {
    border-radius: 14px;
    margin-bottom: 8px;
    padding: 10px 14px;
  }

  .notification-tray a::after {
    content: attr(data-body);
    display: block;
  }

  .test-notification {
    inset: auto 12px 12px auto;
    padding: 10px 14px;
    position: fixed;
  }
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

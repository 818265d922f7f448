@font-face {
  font-display: swap;
  font-family: Montserrat;
  font-weight: 700;
  src: url('Montserrat-Bold.ttf');
}

:root {
  --accent: #f8be36;
  --background: #f5f4f0;
  --header: #14294b;
  --on-accent: #14294b;
  --on-header: #ffffff;
  --primary: #1d4a9c;
  --primary-tint: #e5ecf9;
  --surface: #ffffff;
  --text: #16202e;
  --text-muted: #566173;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a101d;
    --header: #0f1b33;
    --primary: #92b6ff;
    --primary-tint: #243a66;
    --surface: #1b263d;
    --text: #f1f4f9;
    --text-muted: #a3afc4;
  }
}

html {
  background: var(--background);
}

body {
  color: var(--text);
  container-type: inline-size;
  font: 1rem/1.45 Roboto, system-ui, sans-serif;
  margin: 0;
  overflow-wrap: anywhere;
}

header,
h1,
h2,
.button,
.invite-code strong {
  font-family: Montserrat, system-ui, sans-serif;
  font-weight: 700;
}

header {
  align-items: center;
  background: var(--header);
  color: var(--on-header);
  display: flex;
  flex-wrap: wrap;
  font-size: 1.25rem;
  gap: 10px;
  padding: 24px max(20px, 50% - 20rem) 68px;
}

header a {
  border: 1px solid;
  border-radius: 22px;
  color: inherit;
  font-size: 0.875rem;
  line-height: 42px;
  margin-left: auto;
  padding: 0 16px;
  text-decoration: none;
}

main {
  background: var(--surface);
  border-radius: 16px;
  box-shadow: 0 4px 16px rgb(10 16 29 / 12%);
  box-sizing: border-box;
  margin: -48px auto 0;
  padding: 24px 20px;
  width: min(100% - 40px, 40rem);
}

footer {
  color: var(--text-muted);
  font-size: 0.875rem;
  padding: 24px 20px;
  text-align: center;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  margin: 0 0 8px;
  text-wrap: balance;
}

h2 {
  font-size: 1.125rem;
  margin: 24px 0 8px;
}

p,
li {
  margin: 8px 0;
}

ol,
ul {
  margin: 0;
  padding-left: 1.375rem;
}

a {
  color: var(--primary);
}

.centered {
  text-align: center;
}

.muted {
  color: var(--text-muted);
}

.button {
  background: var(--accent);
  border-radius: 12px;
  color: var(--on-accent);
  display: block;
  margin-top: 12px;
  padding: 14px;
  text-align: center;
  text-decoration: none;
}

.button.tonal {
  background: var(--primary-tint);
  color: var(--primary);
}

.button:active,
header a:active {
  opacity: 0.7;
}

.pack-logo {
  border-radius: 16px;
  max-height: 88px;
  max-width: 100%;
}

.invite-code {
  background: var(--background);
  border-radius: 12px;
  display: grid;
  margin-top: 20px;
  padding: 14px 8px;
}

.invite-code span {
  color: var(--text-muted);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.invite-code strong {
  font-size: 1.75rem;
  -webkit-user-select: all;
  user-select: all;
}

/* Large text on a phone: the margins give their width to the text. */
@container (max-width: 15rem) {
  main {
    padding-inline: 12px;
    width: 100%;
  }

  h1 {
    font-size: 1.25rem;
  }

  h2 {
    font-size: 1rem;
  }
}

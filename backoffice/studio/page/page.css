@font-face {
  font-family: 'Noto Sans';
  src: url('/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: 'Noto Sans';
  font-weight: bold;
  src: url('/fonts/NotoSans-Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--blue);
  outline-offset: -1px;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 'Noto Sans',
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 82rem;
  margin: auto;
  padding: 0.75rem 1rem;
}
a {
  color: inherit;
}
h1,
h2,
.brand {
  font-size: 1.2rem;
  font-weight: bold;
}
h2 {
  margin: 1.25rem 0 0.5rem;
}

header.row {
  gap: 0 1.5rem;
  min-height: 3.5rem;
  padding: 0.25rem 1.5rem;
  background: var(--forest);
  color: var(--onDark);
}
header a {
  padding: 0.6rem 0;
}
header :focus-visible {
  outline-color: var(--lime);
}
header .brand {
  padding: 0.5rem 0;
  color: var(--lime);
  text-decoration: none;
}

button {
  min-height: 2.75rem;
  padding: 0 1rem;
  border: 1px solid var(--outline);
  border-radius: 0.6rem;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-weight: bold;
  cursor: pointer;
}
button.primary {
  border-color: var(--limeDark);
  background: var(--lime);
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
button:enabled:hover,
main a:hover {
  filter: brightness(0.96);
}
button:enabled:active,
main a:active {
  filter: brightness(0.88);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
}
.grow {
  flex: 1 1 12rem;
}
.card {
  padding: 0.75rem 1rem;
  border: 1px solid var(--line);
  border-radius: 0.9rem;
  background: var(--card);
}
.rows {
  padding: 0;
  overflow: auto;
}
.pill {
  padding: 0.15rem 0.7rem;
  border-radius: 1rem;
  font-size: 0.875rem;
  font-weight: bold;
}
.notice {
  padding: 0.4rem 0.75rem;
  border-radius: 0.6rem;
}
[data-tone='neutral'] {
  background: var(--neutralPale);
  color: var(--forestLight);
}
[data-tone='success'] {
  background: var(--successPale);
  color: var(--successDark);
}
[data-tone='warning'] {
  background: var(--warningPale);
  color: var(--warningDark);
}
[data-tone='error'] {
  background: var(--errorPale);
  color: var(--errorDark);
}

#reload {
  margin-top: 1rem;
}
#languages,
#units {
  max-width: 58rem;
  margin: 0 auto 2rem;
}
#languages a {
  display: block;
  margin-top: 1rem;
  padding: 1.5rem;
  text-decoration: none;
}
#languages strong {
  display: block;
  font-size: 1.75rem;
}
.unit {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
  padding: 0.75rem 1rem;
  background: var(--card);
  text-decoration: none;
}
.unit + .unit {
  border-top: 1px solid var(--line);
}
progress {
  width: 6rem;
  accent-color: var(--success);
}

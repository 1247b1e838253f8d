@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Poppins-Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}

html {
  color-scheme: light dark;
}

body {
  min-height: 100dvh;
  background: radial-gradient(
      circle 20rem at 6rem 0,
      color-mix(in srgb, var(--glow) 26%, transparent),
      transparent
    )
    no-repeat var(--page);
  color: var(--ink);
  font:
    500 0.875rem/1.45 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  line-break: strict;
}

h1,
h2,
h3 {
  font-weight: 600;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1rem;
}

a {
  color: var(--accent-text);
}

.soft {
  color: var(--soft);
}

.card {
  padding: 1.25rem;
  border: 1px solid var(--rim);
  border-radius: 1.5rem;
  background: var(--card);
}

.tag {
  display: inline-block;
  padding: 0.2rem 0.625rem;
  border-radius: 1rem;
  background: var(--raised);
  color: var(--soft);
  font-size: 0.75rem;
  font-weight: 600;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 2.75rem;
  padding: 0 1.25rem;
  border: 0;
  border-radius: 2rem;
  background: var(--ink);
  color: var(--on-ink);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.button.tonal {
  background: var(--raised);
  color: var(--ink);
}
.button.danger {
  background: var(--error);
}

.field {
  display: grid;
  gap: 0.375rem;
  font-weight: 600;
}
.field :is(input, textarea) {
  width: 100%;
  min-height: 3rem;
  padding: 0.75rem 0.875rem;
  resize: vertical;
  outline-offset: -1px;
  border: 1px solid var(--outline);
  border-radius: 1rem;
  background: none;
  color: inherit;
  font: inherit;
  /* Any smaller, and Safari zooms in on it. */
  font-size: 1rem;
  font-weight: 500;
}
.check {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding: 0 0.5rem;
}
:is(.check, .option) input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  accent-color: var(--accent);
}
.banner {
  padding: 0.75rem 1rem;
  border-radius: 1rem;
  background: var(--accent-soft);
  color: var(--accent-text);
}
.banner.problem {
  background: var(--raised);
  color: var(--error);
}

progress {
  width: 100%;
  height: 0.375rem;
  overflow: hidden;
  border: 0;
  border-radius: 1rem;
  background: var(--raised);
  appearance: none;
}
::-webkit-progress-bar {
  background: none;
}
::-webkit-progress-value {
  background: currentColor;
}
::-moz-progress-bar {
  background: currentColor;
}

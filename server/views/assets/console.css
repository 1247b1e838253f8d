@import 'console-images.css';
@import 'console-reports.css';

.frame {
  max-width: 70rem;
  margin: auto;
  padding: 1.25rem 1.25rem 4rem;
}

main,
.door .card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  word-break: auto-phrase;
}

header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 1rem;
  margin-bottom: 2rem;
}
header form {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 0.75rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  color: var(--ink);
  font-size: 1.25rem;
  font-weight: 600;
  text-decoration: none;
}
.brand,
.button,
nav {
  white-space: nowrap;
}

nav {
  display: flex;
  padding: 0.375rem;
  overflow-x: auto;
  border: 1px solid var(--rim);
  border-radius: 2rem;
  background: var(--card);
}
nav a {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 0.375rem;
  min-height: 2.75rem;
  padding: 0 1.25rem;
  border-radius: 2rem;
  color: var(--soft);
  font-weight: 600;
  text-decoration: none;
}
nav a[aria-current='page'] {
  background: var(--ink);
  color: var(--on-ink);
}
.count {
  min-width: 1.25rem;
  padding: 0 0.375rem;
  border-radius: 1rem;
  background: var(--accent);
  color: var(--on-tile);
  font-size: 0.75rem;
  line-height: 1.25rem;
  text-align: center;
}

.door {
  align-content: center;
  max-width: 26rem;
  min-height: 90dvh;
  margin: auto;
  padding: 1.25rem;
}
.door .brand {
  justify-content: center;
}

::placeholder {
  color: var(--soft);
  font-weight: 400;
}
.options {
  display: grid;
  gap: 0.5rem;
  padding: 0;
  border: 0;
}
.options legend {
  padding: 0 0 0.5rem;
  font-weight: 600;
}
.option {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding: 0.625rem 0.875rem;
  border-radius: 1rem;
  background: var(--page);
  font-weight: 600;
  cursor: pointer;
}
.option:has(:checked) {
  background: var(--accent-soft);
}
[role='search'] {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 0.5rem;
}
[role='search'] .field {
  flex: 1 1 10rem;
  max-width: 20rem;
}
.button.grave {
  color: var(--error);
}
.button.plain {
  background: none;
  color: var(--accent-text);
}
:is([role='search'], .door) .button {
  min-height: 3rem;
}

.banner span {
  display: block;
}
.tag:is(.reject, .take-down, .revoke, .hide, .suspend, .suspended) {
  background: var(--raised);
  color: var(--error);
}
.tag:is(.warning, .warn, .reset-name, .block) {
  color: var(--warning);
}
.tag:is(.approve, .restore, .lift, .active) {
  background: var(--accent-soft);
  color: var(--accent-text);
}

/* A popover is not modal, so a click beside it would press what lies there. */
body:has(:popover-open) {
  pointer-events: none;
  transition: none;
}
/* A tap's click comes after the popover has closed. */
body {
  transition: pointer-events 0s 0.2s allow-discrete;
}
dialog:popover-open {
  pointer-events: auto;
  display: grid;
  gap: 0.75rem;
  width: min(24rem, 100% - 2.5rem);
  max-height: calc(100dvh - 2rem);
  margin: auto;
  color: inherit;
}
dialog form {
  display: contents;
}
dialog::backdrop {
  background: var(--scrim);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  padding: 3rem 1rem;
  text-align: center;
}
.empty img {
  width: 7.5rem;
  padding: 2rem;
  border-radius: 50%;
  background: var(--accent-soft);
  overflow: visible;
}
.next {
  justify-self: center;
}

.headline {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
}
.headline > :is(.tag, a) {
  flex: none;
}
/* The padding makes room for a thumb without moving the text. */
:is(.headline, .subject, dd) > a {
  position: relative;
  display: inline-block;
  margin: -0.75rem 0;
  padding: 0.75rem 0;
  font-weight: 600;
  text-decoration: none;
}
.name {
  font-size: 1rem;
  font-weight: 600;
}

small {
  display: block;
  font-size: 0.75rem;
  font-weight: 400;
}

progress {
  color: var(--price);
}

@media (max-width: 56rem) {
  header {
    grid-template-columns: 1fr auto;
    margin-bottom: 1.25rem;
  }
  header :is(.tag, .soft) {
    display: none;
  }
  nav {
    grid-area: 2 / span 2;
  }
  [role='search'] .check {
    order: 1;
    width: 100%;
  }
  nav a {
    padding: 0 0.5rem;
    font-size: 0.75rem;
  }
}

@media (max-width: 25rem) {
  nav a {
    position: relative;
    padding: 0 0.1875rem;
  }
  nav a[aria-current='page'] {
    padding: 0 0.5rem;
  }
  nav .count {
    position: absolute;
    top: -0.3125rem;
    right: -0.25rem;
    scale: 0.85;
  }
}

@media (max-width: 22rem) {
  nav {
    margin-inline: -0.75rem;
  }
}

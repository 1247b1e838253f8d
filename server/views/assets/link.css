main {
  display: grid;
  align-content: center;
  gap: 1.25rem;
  max-width: 450px;
  min-height: 100dvh;
  margin: auto;
  padding: 1.25rem;
  text-align: center;
  text-wrap: balance;
  word-break: auto-phrase;
}

header p {
  font-size: 0.8125rem;
}

section.card,
.ways-in {
  display: grid;
  gap: 1rem;
}
section.card {
  padding-block: 1.75rem;
}
.ways-in > .button {
  min-height: 3.25rem;
  font-size: 1rem;
}

.stores {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 0.5rem;
}

.code {
  display: grid;
  padding: 0.75rem;
  border-radius: 1rem;
  background: var(--accent);
  color: var(--on-tile);
}
.code strong {
  font-size: 1.5rem;
  letter-spacing: 0.08em;
  user-select: all;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  font-size: 1.25rem;
  font-weight: 600;
}

.event {
  padding: 0;
  overflow: hidden;
  text-align: start;
  text-wrap: wrap;
  word-break: normal;
}
.event h1 {
  font-size: 1.25rem;
}
.event svg {
  display: block;
  width: 100%;
  height: clamp(6rem, 20dvh, 11rem);
}
.event path {
  fill: none;
  stroke: var(--on-cover);
  stroke-opacity: 0.45;
  stroke-width: 2.2;
}

.details {
  position: relative;
  display: grid;
  gap: 0.75rem;
  margin-top: -1.5rem;
  padding: 1.25rem;
  border-radius: 1.5rem 1.5rem 0 0;
  background: var(--card);
}

.tags,
dl {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
}
.tag:first-child {
  background: var(--accent-soft);
  color: var(--accent-text);
}

dl {
  gap: 0.75rem 0.5rem;
}
dl div {
  flex: 100%;
}
dt {
  color: var(--soft);
  font-size: 0.75rem;
}
dd {
  font-size: 1rem;
  font-weight: 600;
}
dl .figure {
  flex: auto;
  padding: 0.75rem 1rem;
  border-radius: 1rem;
  background: var(--page);
}
.fee dd {
  color: var(--price);
}

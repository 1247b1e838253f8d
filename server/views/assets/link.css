main {
  display: grid;
  align-content: center;
  gap: 2rem;
  max-width: 450px;
  min-height: 100dvh;
  margin: auto;
  padding: 1.25rem;
  text-align: center;
  text-wrap: balance;
  word-break: auto-phrase;
}

.card {
  display: grid;
  gap: 1rem;
  padding-block: 1.75rem;
}

.button {
  min-height: 3.25rem;
  font-size: 1rem;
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

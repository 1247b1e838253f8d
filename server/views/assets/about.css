header,
nav,
main {
  width: min(37.5rem, 100% - 2rem);
  margin: auto;
}

header {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding-block: 1rem;
}
header strong {
  flex: 1;
  font-size: 1.25rem;
  font-weight: 600;
}

nav {
  display: flex;
  padding: 0.25rem;
  overflow-x: auto;
  border-radius: 2rem;
  background: var(--card);
  font-size: clamp(0.75rem, 3.2vw, 0.875rem);
  white-space: nowrap;
}
nav .button {
  flex: 1 0 auto;
  padding: 0 0.5rem;
}
nav .button.tonal {
  padding: 0 0.125rem;
  background: none;
  color: var(--soft);
}

main {
  display: grid;
  gap: 0.75rem;
  padding-block: 1.75rem 3rem;
}
h1,
h2,
.check {
  word-break: auto-phrase;
}
h2 {
  margin-bottom: 0.25rem;
  font-size: 1rem;
}
p {
  line-height: 1.7;
}

section + section {
  margin-top: 1rem;
  padding-top: 1rem;
  border-top: 1px solid var(--line);
}

.credit {
  margin-top: 0.5rem;
  overflow-wrap: anywhere;
}

.mail {
  min-height: 3.25rem;
  background: var(--accent);
  color: var(--on-tile);
  font-size: 1rem;
}

.more {
  display: inline-block;
  margin-bottom: -0.75rem;
  padding-block: 0.75rem;
}

form {
  display: grid;
  gap: 0.75rem;
}
.field .problem {
  color: var(--error);
  font-weight: 500;
}
.banner {
  outline: none;
}

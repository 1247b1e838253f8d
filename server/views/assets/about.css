header,
nav,
main {
  max-width: 40rem;
  margin: auto;
  padding: 1rem 1.25rem 0;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
header strong {
  flex: 1;
  font-size: 1.25rem;
  font-weight: 600;
}
nav .button {
  flex: auto;
  min-width: min(28%, 6.5rem);
  padding: 0 0.75rem;
}

main {
  display: grid;
  gap: 0.75rem;
  padding-block: 1.75rem 3rem;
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

.reviews {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: 1rem;
}

.review {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  padding: 1rem;
}
.review .headline {
  min-height: 2.75rem;
}
.review:has([form='selected']:checked) {
  border-color: var(--accent);
  box-shadow: 0 0 0 2px var(--accent);
  counter-increment: selected;
}
.review dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 0.375rem 1rem;
}
.review dt {
  color: var(--soft);
  font-weight: 400;
}
.review dd {
  grid-column: 2;
}
.review form {
  display: flex;
  gap: 0.5rem;
  margin-top: auto;
  padding-top: 0.5rem;
}
.review form > .button {
  flex: 1;
  padding: 0 0.5rem;
}
.review .check {
  min-height: 2.75rem;
  padding-left: 0;
  white-space: nowrap;
}

.finding {
  padding: 0.625rem 0.875rem;
  border-radius: 1rem;
  background: var(--page);
}
mark {
  display: inline-block;
  padding: 0 0.375rem;
  border-radius: 0.375rem;
  background: var(--orange);
  color: var(--on-tile);
  font-weight: 600;
}

main {
  counter-reset: selected;
}
main:not(:has([form='selected']:checked)) #selected {
  display: none;
}
#selected {
  position: sticky;
  bottom: 1rem;
  justify-self: center;
  width: min(24rem, 100%);
}
#selected .button {
  gap: 0.5rem;
  width: 100%;
  min-height: 3.25rem;
  box-shadow: 0 0 0 0.375rem var(--page);
}
#selected .count::after {
  content: counter(selected);
}

.score {
  display: grid;
  grid-template-columns: 1fr 2.75rem;
  place-items: center end;
}

/* A checkbox lifts the blur, so the console needs no script. */
.veil {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 5rem;
  overflow: hidden;
  border-radius: 1rem;
  background: var(--raised);
  cursor: pointer;
}
.veil:has(:focus-visible) {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
.veil input {
  position: absolute;
  opacity: 0;
}
.veil > span {
  grid-area: 1 / 1;
}
.veil img {
  display: block;
  width: 100%;
}
.veil:not(:has(:checked)) {
  aspect-ratio: 4 / 3;
}
.veil:not(:has(:checked)) img {
  position: absolute;
  inset: 0;
  height: 100%;
  object-fit: cover;
  filter: blur(1.75rem);
  scale: 1.3;
}
.veil:not(:has(:checked)) svg {
  display: none;
}
/* Revealed, it takes the picture's own shape, which the marks are measured in. */
.veil :checked + .picture {
  position: relative;
  width: 100%;
}
.veil svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  fill: none;
  stroke: var(--ring-high);
  stroke-width: 3;
  filter: drop-shadow(0 0 1px var(--on-tile))
    drop-shadow(0 0 1px var(--on-tile));
}
.veil :is(.reveal, .conceal) {
  position: relative;
  padding: 0.5rem 1rem;
  border-radius: 2rem;
  background: var(--scrim);
  color: var(--on-cover);
  font-weight: 600;
}
.veil .conceal {
  place-self: end;
  margin: 0.5rem;
  padding: 0.25rem 0.75rem;
  font-size: 0.75rem;
}
.veil input:checked ~ .reveal,
.veil input:not(:checked) ~ .conceal {
  display: none;
}

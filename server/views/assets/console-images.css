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
.review .headline a {
  flex: none;
  font-weight: 600;
  line-height: 2.75rem;
  text-decoration: none;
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
  aspect-ratio: 4 / 3;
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
.veil img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.veil input:not(:checked) + img {
  object-fit: cover;
  filter: blur(1.75rem);
  scale: 1.3;
}
.veil span {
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

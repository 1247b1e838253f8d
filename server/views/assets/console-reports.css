.due-soon {
  --urgent: var(--warning);
  --bar: var(--ring-high);
}
.overdue {
  --urgent: var(--error);
  --bar: var(--error);
}
:is(.tag, .counts .card).due-soon {
  border-color: transparent;
  background: var(--orange);
  color: var(--on-tile);
}
:is(.tag, .counts .card).overdue {
  border-color: transparent;
  background: var(--error);
  color: var(--on-ink);
}
.tag.several {
  background: var(--ink);
  color: var(--on-ink);
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
}

.counts {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: min(1rem, 2vw);
}
.counts div {
  padding: 0.875rem min(1.25rem, 3vw);
}
.counts dd {
  font-size: 2rem;
  font-weight: 600;
  line-height: 1.2;
}
.case .counts div {
  padding: 0.625rem min(1rem, 2vw);
  font-size: 0.75rem;
  white-space: nowrap;
}
.case .counts dd {
  font-size: 1.5rem;
}

.deadline {
  display: grid;
  gap: 0.375rem;
}
.deadline strong {
  color: var(--urgent, var(--ink));
  font-size: 1rem;
  font-weight: 600;
}
.deadline progress {
  color: var(--bar, var(--ring-low));
}

.queued {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 13rem;
  align-items: center;
  gap: 0.75rem 2rem;
}
a.card {
  color: inherit;
  text-decoration: none;
}
a.card:hover {
  border-color: var(--outline);
}
a.card:active {
  opacity: 0.7;
}
.card.queued.overdue {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}
.queued h2 {
  display: -webkit-box;
  margin: 0.5rem 0 0.125rem;
  overflow: hidden;
  font-size: 1rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.case {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 23rem;
  align-items: start;
  gap: 1rem;
}
.case > div,
.case section,
.verdict > form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
}
.verdict {
  position: sticky;
  top: 1.25rem;
}
.verdict > form > p {
  display: grid;
  gap: 0.375rem;
  text-align: center;
}

/* The ticked boxes choose the button and fill the confirmation, with no script. */
form:has([name='ruling']:checked) .if-none,
form:not(:has([value='hide']:checked)) :is(.if-hide, .if-only-hide),
form:has([name='ruling']:not([value='hide']):checked) .if-only-hide,
form:not(:has([name='ruling']:not([value='hide']):checked)) .if-more,
form:not(:has([value='reset-name']:checked)) .if-reset-name,
form:not(:has([value='reset-name']:checked):has(.guests)) .if-no-guest,
form:has(.guests :checked) .if-no-guest,
form:has([value='reset-name']:checked):has(.guests):not(:has(.guests :checked))
  .if-more,
form:not(:has([value='warn']:checked)) .if-warn,
form:not(:has([value='suspend']:checked)) .if-suspend {
  display: none;
}
.options.guests {
  min-width: 0;
  margin: 0 0 0.5rem 2rem;
}
.button:disabled {
  opacity: 0.4;
  cursor: default;
}

figure,
blockquote,
.case .counts div {
  border-radius: 1rem;
  background: var(--page);
}
figure {
  display: grid;
  gap: 0.5rem;
  padding: 1rem;
}
blockquote {
  padding: 0.625rem 1rem;
}
blockquote,
.quoted {
  font-weight: 400;
  white-space: pre-wrap;
  word-break: normal;
}
.quoted {
  font-size: 1rem;
}
.exhibits {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
  gap: 0.5rem;
}

.rows {
  padding: 0;
  list-style: none;
}
.rows li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 1rem;
}
.rows li + li {
  margin-top: 0.75rem;
  padding-top: 0.75rem;
  border-top: 1px solid var(--line);
}
.rows li > p {
  flex: 1 1 10rem;
}
.rows li > .subject {
  flex-basis: 20rem;
}
.rows blockquote {
  width: 100%;
}
.tools {
  display: flex;
  flex: 1 1 15rem;
  justify-content: end;
  gap: 0.5rem;
}
.verdict .tools > .button {
  flex: 1;
}

@media (max-width: 56rem) {
  .case,
  .queued {
    grid-template-columns: minmax(0, 1fr);
  }
  .tools:not(:has(*)) {
    display: none;
  }
  .tools > .button {
    flex: auto;
    padding: 0 0.75rem;
  }
}

/* 16px at 1080p. Any other screen shows the same, scaled. */
html {
  font-size: min(100vw / 120, 100vh / 67.5);
}
.dark {
  position: fixed;
  inset: 0;
  background: radial-gradient(
      circle 36rem at 14rem 0,
      color-mix(in srgb, var(--glow) 26%, transparent),
      transparent
    )
    no-repeat;
  background-color: var(--page);
  color: var(--ink);
  font-size: 1.75rem;
  line-height: 1.25;
}
/* Whatever follows the invitation, such as a bar, takes its height from the pages. */
main {
  display: grid;
  grid-template:
    'heading heading' auto
    'band band' auto
    'page invitation' minmax(0, 1fr)
    / minmax(0, 1fr) 18rem;
  column-gap: 1.25rem;
  height: 100%;
  padding: 2.25rem 3rem 2.5rem;
}
h2 {
  font-size: 2rem;
}
.card {
  min-width: 0;
  padding: 1.25rem 1.75rem;
  border: 0;
  border-radius: 1.75rem;
}
.tag {
  padding: 0.375rem 1rem;
  border-radius: 2rem;
  font-size: 1.5rem;
}
.name,
.court h2,
.court time,
.sets {
  white-space: nowrap;
}
h1,
#heading > .soft,
.phase,
.court footer p,
.side .name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

#clock {
  position: absolute;
  top: 2.75rem;
  right: 3rem;
  font-size: 4rem;
  font-weight: 600;
}
#heading {
  display: grid;
  grid-area: heading;
  grid-template-columns: minmax(0, max-content) minmax(max-content, 1fr);
  align-items: center;
  gap: 0.25rem 1.5rem;
  margin: 0 14rem 1.5rem 0;
}
h1 {
  font-size: 3.25rem;
}
#heading > .soft {
  grid-column: 1 / -1;
  font-size: 1.5rem;
  /* A long venue would widen the status's column and squeeze the title. */
  contain: inline-size;
}

#band {
  grid-area: band;
}
#band > * {
  margin-bottom: 1.25rem;
}
.champion {
  justify-content: center;
  padding: 0.5rem;
  font-size: 2rem;
}

.courts {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(0, 1fr);
  grid-template-columns: repeat(var(--across), minmax(0, 1fr));
  gap: 1.25rem;
  min-width: 0;
}
.across-1 {
  --across: 1;
  font-size: 2.25rem;
}
.across-2 {
  --across: 2;
  font-size: 2.25rem;
}
.across-3 {
  --across: 3;
  font-size: 2rem;
}
.across-4 {
  --across: 4;
  font-size: 1.6875rem;
}
#band .courts {
  height: 17.5rem;
}
.page .across-3 {
  font-size: 1.6875rem;
}
.page .across-2 {
  font-size: 2rem;
}
.page .across-1 {
  font-size: 3rem;
}
.court {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: 0.55em 0.8em;
}
.court header {
  display: flex;
  align-items: baseline;
  gap: 0.6em;
  font-size: 0.72em;
}
.court h2 {
  font-size: 1.25em;
}
.phase {
  flex: 1;
}
.court time {
  font-size: 1.25em;
  font-weight: 600;
}
.court .side {
  height: 1.8em;
}
.court .side b {
  font-size: 1.8em;
  line-height: 1;
}
.court footer {
  min-height: 1.25em;
  font-size: 0.64em;
}
.court footer span {
  margin-right: 0.4em;
}

.page {
  display: flex;
  grid-area: page;
  gap: 1.25rem;
  visibility: hidden;
}
.page.shown {
  visibility: visible;
}
.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.standings {
  height: 100%;
}
.standings:not(:has(tr:nth-child(7))) {
  font-size: 2rem;
}
/* The note that explains it is only on the page. */
.standings i {
  display: none;
}
.standings thead tr {
  height: 3.25rem;
}
.standings td,
.standings thead th + th {
  padding: 0 0.6em;
}
.qualifies {
  background: var(--accent-soft);
}

.lines {
  flex: 1;
  min-height: 0;
  font-size: 1.375rem;
}
.names {
  grid-auto-rows: minmax(0, 1fr);
}
.names:first-child .name {
  justify-content: end;
}
.drawing {
  font-size: 1.125rem;
}
.drawing:last-child {
  margin-right: 1.25rem;
  font-size: 1.375rem;
}
.lines:not(:has(.name:nth-child(6))) .drawing {
  font-size: 1.625rem;
}
.lines:not(:has(.name:nth-child(6))) {
  font-size: 1.75rem;
}
.lines:has(.drawing:last-child) {
  margin-top: 1.5rem;
}
.third .match {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 1.5rem;
  margin-top: 0.5rem;
  padding-top: 0.5rem;
  border-top: 1px solid var(--line);
  font-size: 1.25rem;
}
/* Half a page is too narrow for the caption and both sides on one line. */
.panel:not(:only-child) .third header {
  width: 100%;
}
.third .side + .side::before {
  margin-left: -0.75rem;
  content: '–';
}
.third .side + .side .name {
  order: 1;
}
.matches {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: space-around;
  font-size: 2rem;
}
.matches header {
  font-size: 1.375rem;
}
.matches .side {
  height: 3.25rem;
}

.entrants {
  font-size: 1.375rem;
}
.entrants .tag {
  padding-block: 0.125rem;
}
.panel > p,
dl {
  font-size: 1.5rem;
}
dl div {
  margin-top: 1.25rem;
}

#invitation {
  display: flex;
  flex-direction: column;
  grid-area: invitation;
  justify-content: center;
  gap: 1rem;
  font-size: 1.375rem;
  text-align: center;
}
.dots i {
  display: inline-block;
  width: 0.75rem;
  height: 0.75rem;
  margin: 0 0.25rem;
  border-radius: 1rem;
  background: var(--outline);
}
.dots .shown {
  width: 2rem;
  background: var(--accent);
}

#announcement {
  grid-column: 1 / -1;
  margin-top: 1.25rem;
}
#announcement p {
  padding-block: 0.5em;
}
/* More would squeeze the tables. The phone's page has all of it. */
#announcement span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  white-space: normal;
}

/* An upright display stacks what a wide one puts side by side. */
@media (orientation: portrait) {
  html {
    font-size: min(100vw / 67.5, 100vh / 120);
  }
  main {
    grid-template:
      'heading' auto
      'band' auto
      'page' minmax(0, 1fr)
      'invitation' auto
      / minmax(0, 1fr);
    padding: 2rem;
  }
  #clock {
    top: 2rem;
    right: 2rem;
    font-size: 2.75rem;
  }
  #heading {
    margin-right: 0;
  }
  #heading [role='status'] {
    margin-right: 9rem;
  }
  h1 {
    font-size: 2.75rem;
  }
  .page .across-1,
  .across-2 {
    --across: 1;
    font-size: 2rem;
  }
  .across-3,
  .across-4 {
    --across: 2;
    font-size: 1.6875rem;
  }
  #band .courts {
    height: auto;
  }
  .court:last-child:nth-child(odd) {
    grid-column: 1 / -1;
  }
  .page {
    flex-direction: column;
    margin-bottom: 1.25rem;
  }
  .panel {
    flex: auto;
  }
  .folded .names {
    width: min(9em, 33%);
  }
  .folded .name {
    white-space: normal;
  }
  .names:first-child .name {
    text-align: right;
  }
  #invitation {
    flex-direction: row;
    align-items: center;
    gap: 2rem;
    padding: 0.75rem 2rem 0.75rem 0.75rem;
    font-size: 1.75rem;
    text-align: left;
  }
  .qr {
    flex: 0 0 9rem;
  }
  .dots {
    margin-left: auto;
  }
}

/* A phone is too small for a whole page at once, so it scrolls through them all. */
@media (orientation: portrait) and (max-width: 480px) {
  html {
    font-size: calc(100vw / 46);
  }
  .dark {
    overflow-y: auto;
  }
  main {
    display: flex;
    flex-direction: column;
    height: auto;
  }
  #clock,
  .dots,
  .folded .note {
    display: none;
  }
  #heading {
    order: -2;
  }
  #heading [role='status'] {
    margin-right: 0;
  }
  h1,
  #heading > .soft,
  .card .name,
  .court footer p {
    white-space: normal;
  }
  #announcement {
    order: -1;
    margin: 0 0 1.25rem;
  }
  main div.courts {
    --across: 1;
    grid-auto-rows: auto;
    font-size: 2.25rem;
  }
  .court .side {
    height: auto;
    min-height: 1.8em;
  }
  .page {
    visibility: visible;
  }
  .standings tr {
    height: 4rem;
  }
  .lines {
    flex: none;
  }
  .third header {
    width: 100%;
  }
  .names {
    grid-auto-rows: minmax(4rem, 1fr);
  }
}

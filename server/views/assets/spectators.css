/* Everything grows with a large screen, to be read from across a hall. */
html {
  font-size: max(100%, 1.2vw);
}

body {
  padding: 1rem 1.25rem 2rem;
}

header {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  margin-bottom: 0.75rem;
}
header img {
  width: 1.75rem;
}
header p {
  margin-left: auto;
}
header .tag::before {
  content: '● ' / '';
}
.live {
  color: var(--success);
}
body:has(.champion, .cancelled) .live {
  visibility: hidden;
}
.reconnecting {
  color: var(--warning);
}
.cancelled,
.withdrawn {
  color: var(--error);
}
hgroup .tag {
  margin-top: 0.5rem;
}

h2 {
  margin-bottom: 0.5rem;
  font-size: 1rem;
}
small {
  font-size: 0.75rem;
  font-weight: 400;
}

#board {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.25rem 1.75rem;
}

.closed,
.waiting {
  display: grid;
  grid-column: 1 / -1;
  justify-items: center;
  gap: 0.75rem;
  padding-block: 4rem;
  text-align: center;
}
.closed img {
  width: 5rem;
}
.waiting .tag {
  margin: 0.2rem;
}

#progress {
  grid-row: 2;
}
#progress label {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.5rem;
}
progress {
  color: var(--accent);
}
.champion {
  padding: 0.625rem 1.25rem;
  border-radius: 1.5rem;
  background: var(--accent);
  color: var(--on-tile);
}
.champion strong {
  display: block;
  font-size: 1.25rem;
}

#standings .card {
  margin-bottom: 0.375rem;
  padding: 0.5rem 0.75rem;
}
table {
  width: 100%;
  border-collapse: collapse;
  text-align: center;
}
thead,
td {
  color: var(--soft);
  font-size: 0.75rem;
  white-space: nowrap;
}
th {
  padding: 0.5rem 0.2rem;
  font-weight: 500;
}
td {
  width: 7.2%;
  padding-inline: 0.2rem;
}
.team {
  text-align: left;
}
tbody tr {
  border-top: 1px solid var(--line);
}
td:first-child,
.league td:last-child {
  color: var(--ink);
  font-size: inherit;
  font-weight: 600;
}

article {
  margin-bottom: 0.5rem;
}
article small {
  padding-inline: 0.375rem;
}
#summary article + h2 {
  margin-top: 1rem;
}
.match {
  border: 1px solid var(--line);
  border-radius: 1rem;
  background: var(--card);
}
.match p {
  display: flex;
  justify-content: space-between;
  gap: 0.5rem;
  padding: 0.375rem 0.75rem;
  white-space: nowrap;
}
.match p + p {
  border-top: 1px solid var(--line);
}
.match span:first-child {
  overflow: hidden;
  text-overflow: ellipsis;
}
.won {
  font-weight: 700;
}

.league .rounds {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(14rem, 1fr));
  gap: 1.25rem;
}

.knockout .rounds {
  display: grid;
  grid-auto-columns: minmax(15rem, 1fr);
  grid-auto-flow: column;
  grid-row: 3;
  gap: 2rem;
  margin-inline: -1.25rem;
  padding-inline: 1.25rem;
  overflow-x: auto;
}
.knockout .rounds section {
  display: flex;
  flex-direction: column;
}
/* Equal rows above and below keep each match on its connector. */
.knockout .rounds article {
  position: relative;
  display: grid;
  flex: 1 0 6.25rem;
  grid-template: minmax(0, 1fr) auto minmax(0, 1fr) / minmax(0, 1fr);
  align-items: end;
  margin: 0;
}
.knockout .rounds small {
  padding-block: 0.125rem;
  line-height: 1.2;
}
.knockout .rounds section + section article::before,
.knockout .rounds section:not(:last-child) article::after {
  content: '';
  position: absolute;
  top: 50%;
  width: 1rem;
  border-top: 1px solid var(--outline);
}
.knockout .rounds article::before {
  right: 100%;
}
.knockout .rounds article::after {
  left: 100%;
  height: 50%;
  border-right: 1px solid var(--outline);
  border-top-right-radius: 0.5rem;
  transform-origin: top;
}
.knockout .rounds article:nth-of-type(even)::after {
  transform: scaleY(-1);
}

@media (prefers-reduced-motion: no-preference) {
  .changed {
    animation: flash 2s ease-in;
  }
}
@keyframes flash {
  from {
    background: var(--accent);
  }
}

/* On a phone the figures go under the name. */
@media (max-width: 30rem) {
  .league tr {
    display: grid;
    grid-template-columns: 2rem repeat(4, 3fr) repeat(3, 5fr) 4fr;
    align-items: center;
    padding-block: 0.3rem;
  }
  .league :is(th, td) {
    width: auto;
    padding: 0;
  }
  .league tbody td:first-child {
    grid-row: span 2;
  }
  .league tbody .team {
    grid-column: span 8;
    padding-left: 0.5rem;
  }
  .league thead .team {
    position: absolute;
    clip-path: inset(50%);
  }
}

/* A large bracket is several screens tall, so what is on now comes before it. */
@media (max-width: 59.99rem) {
  .knockout:has(article:nth-of-type(8)) #summary {
    grid-row: 3;
  }
  .knockout:has(article:nth-of-type(8)) .rounds {
    grid-row: 4;
  }
}

@media (min-width: 60rem) {
  body {
    padding-inline: 2rem;
  }
  #board {
    grid-template-columns: minmax(0, 1fr) 17rem;
  }
  #progress {
    grid-area: 1 / 2;
    align-self: center;
  }
  .rounds {
    grid-column: 1 / -1;
  }
  .knockout .rounds {
    grid-row: 2;
  }
  td {
    font-size: inherit;
  }
  #summary .match p {
    padding-block: 0.2rem;
  }
  .crowded #standings .card {
    display: flex;
    align-items: start;
    gap: 1.5rem;
  }

  /* Nobody scrolls a TV, so a large field closes up to fit. */
  html:has(.knockout article:nth-of-type(8)) {
    font-size: 1vw;
  }
  #standings:has(tr:nth-child(12)) .team {
    max-width: 0;
    padding-block: 0.25rem;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .knockout .rounds :has(> article:nth-of-type(8)) article {
    flex-basis: 4.3rem;
  }
  .knockout .rounds :has(> article:nth-of-type(8)) p {
    padding-block: 0.05rem;
  }
  .knockout.crowded .rounds {
    grid-template-columns: minmax(0, 3fr) 15rem repeat(3, minmax(0, 1fr));
  }
  .knockout.crowded #round-1 article {
    flex-basis: 2.15rem;
    grid-template: auto / 10rem minmax(0, 1fr);
    align-items: center;
  }
  .knockout.crowded #round-1 .match {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .knockout.crowded #round-1 p + p {
    border-top: 0;
    border-left: 1px solid var(--line);
  }
}

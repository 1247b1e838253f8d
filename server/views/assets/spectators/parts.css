/* What the page, the big screen and paper share. Sizes follow the text's. */
table {
  width: 100%;
  border-collapse: collapse;
  text-align: center;
}
th {
  font-weight: inherit;
}
b,
strong {
  font-weight: 600;
}
em,
i {
  font-style: normal;
}

.name {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  text-align: left;
  text-wrap-style: balance;
}
button.name {
  color: inherit;
}
.name small {
  margin-left: 0.5em;
  white-space: nowrap;
}

.live,
.reconnecting {
  display: none;
}
[data-connection='up'] .live {
  display: inline-block;
  color: var(--success);
}
[data-connection='down'] .reconnecting {
  display: inline-block;
  color: var(--warning);
}
[data-connection='down'] [data-live] {
  opacity: 0.5;
}
.live::before,
.reconnecting::before,
.in-play::before {
  display: inline-block;
  width: 0.6em;
  height: 0.6em;
  margin-right: 0.35em;
  border-radius: 50%;
  background: currentColor;
  content: '';
}
.in-play,
.cancelled,
.withdrawn {
  color: var(--error);
  font-weight: 600;
  white-space: nowrap;
}

.champion {
  display: flex;
  align-items: center;
  gap: 1em;
  padding: 1em 1.4em;
  border-radius: 1.5rem;
  background: var(--accent);
  color: var(--on-tile);
  white-space: nowrap;
}
.champion strong {
  font-size: 1.5em;
  white-space: normal;
}

.entrants {
  display: flex;
  flex-wrap: wrap;
  gap: 0.4em;
  margin-top: 0.8em;
  padding: 0;
}
.entrants:empty {
  display: none;
}
.entrants .tag {
  color: var(--ink);
  font: inherit;
}

.qr {
  overflow: hidden;
  border-radius: 1rem;
}
.qr svg {
  display: block;
  shape-rendering: crispEdges;
}

.match header {
  display: flex;
  gap: 0.75em;
  font-size: 0.86em;
}
.sets {
  margin-left: auto;
}
.side {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75em;
}
.side b {
  white-space: nowrap;
}
/* A score in play comes over the socket. */
.side [data-live]:empty::before {
  content: '–';
}
.side.won {
  font-weight: 600;
}
.side.lost {
  color: var(--soft);
}
.side.lost b {
  font-weight: inherit;
}

.standings thead th {
  color: var(--soft);
  font-size: 0.86em;
  white-space: nowrap;
}
.standings thead th:first-child {
  color: inherit;
  text-align: left;
  white-space: normal;
}
.standings tbody th {
  width: 100%;
  text-align: left;
}
.standings td,
.standings thead th + th {
  padding: 0 0.45em;
  white-space: nowrap;
}
.standings td:first-child,
.standings td:last-child {
  font-weight: 600;
}

.lines {
  display: flex;
}
.names {
  display: grid;
  grid-auto-rows: 1fr;
}
.names .name {
  display: flex;
  align-items: center;
  padding: 0 0.4em;
  line-height: 1.15;
}
.drawing {
  position: relative;
  flex: 1;
}
.drawing svg {
  position: absolute;
  width: 100%;
  height: 100%;
  overflow: visible;
  fill: var(--soft);
}
.drawing line {
  stroke: var(--outline);
  stroke-width: 0.08em;
  stroke-linecap: square;
}
.drawing .won {
  fill: var(--ink);
  font-weight: 600;
}
.drawing .won line {
  stroke: var(--accent-text);
  stroke-width: 0.22em;
}
.drawing .playing {
  fill: var(--error);
  font-weight: 600;
}
.drawing .note {
  font-size: 0.85em;
}
.drawing circle {
  fill: var(--accent);
}
.drawing .cup {
  fill: var(--on-tile);
  font-weight: 600;
}

#announcement:empty {
  display: none;
}
.announcement {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 1em;
  padding: 0.75em 1.25em;
  border-radius: 1.5em;
  background: var(--accent);
  color: var(--on-tile);
}
.announcement span {
  flex: 1 1 20em;
  order: 1;
  min-width: 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

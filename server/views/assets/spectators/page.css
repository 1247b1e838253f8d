@media screen {
  html {
    scroll-padding-top: 4.25rem;
  }
  .paper {
    display: none;
  }
  main {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 0.75rem;
    max-width: 62rem;
    margin: auto;
    padding: 0.75rem 1rem 3rem;
  }
  h2 {
    font-size: 1rem;
  }
  .card {
    padding: 1rem;
  }
  .card:empty {
    display: none;
  }
  button.name,
  summary,
  select {
    cursor: pointer;
  }
  button.name:active,
  summary:active,
  nav a:active {
    opacity: 0.6;
  }

  .bar {
    display: flex;
    align-items: center;
    gap: 0.375rem;
    margin-bottom: 0.5rem;
    white-space: nowrap;
  }
  .bar img {
    width: 1.75rem;
  }
  .bar p {
    margin-left: auto;
  }
  .bar .tag,
  .bar .button {
    background: var(--card);
  }
  h1 {
    margin-bottom: 0.25rem;
    line-height: 1.3;
  }
  .champion,
  .progress {
    margin-top: 0.75rem;
  }
  .progress {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0.375rem;
    font-size: 0.75rem;
  }
  progress {
    color: var(--accent);
  }

  #contents {
    position: sticky;
    top: 0.5rem;
    z-index: 2;
  }
  nav {
    display: flex;
    padding: 0 0.5rem;
    border-radius: 2rem;
    background: var(--ink);
    box-shadow: 0 0.25rem 1rem var(--shadow);
  }
  nav a {
    flex: auto;
    color: var(--on-ink);
    font-size: 0.8125rem;
    font-weight: 600;
    line-height: 2.75rem;
    text-align: center;
    text-decoration: none;
  }
  #stages h2,
  #fixtures h2 {
    margin: 0.75rem 0.25rem 0;
    font-size: 1.25rem;
  }

  #my-team {
    padding-block: 0.5rem;
  }
  #my-team:has(#my-next:not([hidden])) {
    border-color: var(--accent);
    background: var(--accent-soft);
  }
  #my-team label,
  .switch {
    display: flex;
    align-items: center;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 1rem;
    min-height: 2.75rem;
    font-weight: 600;
    white-space: nowrap;
  }
  select {
    flex: 1 1 8rem;
    min-width: 0;
    height: 2.75rem;
    border: 0;
    background: inherit;
    color: inherit;
    font: inherit;
    /* Any smaller, and Safari zooms in on it. */
    font-size: 1rem;
    text-align-last: right;
    text-overflow: ellipsis;
  }
  option {
    background: var(--card);
  }
  #my-next {
    padding: 0.625rem 0 0.25rem;
    border-top: 1px solid var(--accent);
  }
  #my-next h2 {
    color: var(--accent-text);
    font-size: 0.75rem;
  }
  #my-next .match {
    padding-top: 0.125rem;
    border: 0;
  }
  #my-next header > :first-child {
    color: inherit;
    font-size: 0.9375rem;
    font-weight: 600;
  }
  #my-next .copies:not(:empty) + p {
    display: none;
  }

  .matches {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(100%, 22rem), 1fr));
    gap: 0 2.75rem;
  }
  h2 + .matches {
    margin: 0.625rem 0 -0.5rem;
  }
  .match {
    padding: 0.625rem 0 0.375rem;
    border-top: 1px solid var(--line);
  }
  .side {
    gap: 0.25rem;
    margin-left: -0.375rem;
  }
  .side .name {
    display: flex;
    align-items: center;
    min-width: 2.75rem;
    min-height: 2.75rem;
    padding: 0 0.375rem;
    border-block: 0.25rem solid transparent;
    background-clip: padding-box;
    line-height: 1.25;
  }
  .side b {
    font-size: 1rem;
  }
  /* Unless it is in play, the sides face each other across the score. */
  .match:not(.playing) {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto minmax(0, 1fr);
    align-items: center;
    column-gap: 0.25rem;
  }
  .match header {
    flex-wrap: wrap;
    row-gap: 0.125rem;
    word-break: keep-all;
    grid-column: 1 / -1;
  }
  /* The caption wraps beside "In play", unless earlier sets leave it too little room. */
  .match header > :first-child {
    flex: 1 1 60%;
  }
  .match:not(.playing)::after {
    grid-area: 2 / 2;
    color: var(--soft);
    content: '–';
  }
  .match:not(.playing) .side + .side {
    flex-direction: row-reverse;
    margin-inline: 0 -0.375rem;
  }
  .match:not(.playing) .side + .side .name {
    justify-content: end;
    text-align: right;
  }
  .playing .side {
    font-size: 1rem;
  }
  .playing .side b {
    font-size: 1.75rem;
    line-height: 2.25rem;
  }
  .mine {
    border-radius: 0.625rem;
    background-color: var(--accent-soft);
    font-weight: 600;
  }

  .round {
    padding-block: 0.25rem;
  }
  summary {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    min-height: 2.75rem;
    font-weight: 600;
  }
  summary::-webkit-details-marker {
    display: none;
  }
  summary::after {
    flex: none;
    width: 0.5rem;
    height: 0.5rem;
    margin: 0 0.25rem 0 auto;
    border: solid var(--outline);
    border-width: 0 2px 2px 0;
    content: '';
    transform: translateY(-25%) rotate(45deg);
  }
  [open] > summary::after {
    transform: rotate(225deg);
  }
  summary small {
    font-weight: 500;
  }

  .standings thead th {
    padding-bottom: 0.5rem;
  }
  table .name {
    width: 100%;
    min-height: 2.75rem;
    padding: 0.25rem 0.375rem;
    line-height: 1.25;
  }
  .qualifies {
    background: var(--accent-soft);
  }
  .standings .mine {
    background: var(--accent);
    color: var(--on-tile);
  }
  .standings .mine small {
    color: inherit;
  }
  .footnote {
    margin-top: 0.5rem;
    font-size: 0.75rem;
  }

  /* A shadow at the edge says that there is more. The table's end covers it. */
  .scroller {
    overflow-x: auto;
    background:
      linear-gradient(var(--card) 0 0) right / 1rem no-repeat local,
      linear-gradient(to left, var(--raised), transparent) right / 1rem
        no-repeat;
  }
  .cross table {
    font-size: 0.75rem;
    line-height: 1.25;
  }
  .cross thead th {
    height: 2rem;
  }
  .cross tbody tr {
    border-top: 1px solid var(--line);
  }
  .cross tr > :first-child {
    position: sticky;
    left: 0;
    width: 8.5rem;
    min-width: 6.625rem;
    background: var(--card);
  }
  .cross .name {
    display: flex;
    align-items: center;
    gap: 0.375rem;
  }
  .cross i {
    color: var(--soft);
    white-space: nowrap;
  }
  .cross td {
    width: 3rem;
    min-width: 2.125rem;
    padding: 0;
    white-space: nowrap;
  }
  .cross td > *,
  .cross b span {
    display: block;
    font-size: inherit;
  }
  .cross b span {
    font-family: sans-serif;
  }
  .cross small {
    color: var(--soft);
  }
  .cross em {
    color: var(--error);
    font-weight: 600;
  }
  .cross .won {
    color: var(--accent-text);
  }
  .none {
    background: linear-gradient(
      to top right,
      transparent calc(50% - 1px),
      var(--line) 50%,
      transparent calc(50% + 1px)
    );
  }

  .lines {
    margin: 1.75rem 0.75rem 0.5rem -0.375rem;
    font-size: 0.75rem;
  }
  .names {
    width: min(36%, 14rem);
  }
  /* Sixteen names fit the screen. */
  .names .name {
    min-height: clamp(1.875rem, (100svh - 10rem) / 16, 2.75rem);
  }

  dl div {
    margin-top: 0.75rem;
  }
  dt {
    font-size: 0.75rem;
  }

  dialog {
    width: 100%;
    max-width: 28rem;
    max-height: 88dvh;
    margin: auto auto 0;
    padding: 0;
    border: 0;
    border-radius: 1.5rem 1.5rem 0 0;
    background: var(--card);
    color: inherit;
    overscroll-behavior: contain;
  }
  dialog::backdrop {
    background: var(--scrim);
  }
  dialog form {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 0.625rem;
    padding: 1.5rem 1.25rem;
  }
  dialog h2 {
    font-size: 1.25rem;
  }
  dialog .qr {
    width: 13.5rem;
    margin: auto;
    border: 1px solid var(--line);
  }
  #entrant .button {
    position: sticky;
    bottom: 1rem;
  }
  #url {
    font-size: 0.75rem;
    text-align: center;
    text-wrap: balance;
    user-select: all;
  }
  .pair {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: inherit;
  }
  .switch input {
    width: 3rem;
    height: 1.75rem;
    border-radius: 1rem;
    background: radial-gradient(
        circle closest-side,
        var(--outline) 72%,
        transparent 76%
      )
      left / 1.75rem no-repeat var(--raised);
    appearance: none;
  }
  .switch input:checked {
    background: radial-gradient(
        circle closest-side,
        var(--on-tile) 72%,
        transparent 76%
      )
      right / 1.75rem no-repeat var(--accent);
  }

  .closed {
    align-content: center;
    justify-items: center;
    min-height: 90dvh;
    text-align: center;
  }
  .closed img {
    width: 4rem;
  }

  /* On a small phone, the figures close up to leave the names room. */
  @media (max-width: 23rem) {
    /* Keeps five rounds' headings apart. */
    .drawing svg > .note {
      letter-spacing: -0.1em;
    }
    .bar .button {
      padding-inline: 0.875rem;
    }
    .card .standings td,
    .card .standings thead th + th {
      padding-inline: 0.3em;
    }
    .standings .name,
    .match:not(.playing) .name {
      font-size: max(0.75rem, 3.6vw);
    }
  }

  @media (min-width: 50rem) {
    main:not(.closed) {
      grid-template-columns: repeat(2, minmax(0, 1fr));
    }
    .wide,
    #upNext:has(+ :empty),
    #upNext:empty + #latest {
      grid-column: 1 / -1;
    }
    .opening {
      grid-column: 1;
    }
    dialog {
      margin: auto;
      border-radius: 1.5rem;
    }
  }
}

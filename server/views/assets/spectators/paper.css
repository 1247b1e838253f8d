/* The page as a sheet of A4, to be filled in by hand. */
@page {
  size: A4;
  margin: 9mm;
}
@media print {
  html {
    color-scheme: light;
  }
  body {
    min-height: 0;
    background: none;
    font-size: 7.5pt;
    line-height: 1.2;
  }
  main > *,
  dialog,
  dialog[open],
  dialog::backdrop,
  .bar,
  .progress,
  .champion,
  .cross td > :not(b),
  .cross i,
  .playing text,
  [data-live],
  .in-play,
  #about h2,
  #about .date,
  #about .venue {
    display: none;
  }
  .cross,
  .bracket,
  .timetable,
  #entrants,
  #about {
    display: flex;
    flex-direction: column;
    grid-column: auto / span 3;
    padding: 0;
    border: 0;
    background: none;
    break-inside: avoid;
  }
  /* The blanks grow into whatever room the sheet has left. */
  main {
    display: grid;
    grid-template: max-content max-content / repeat(6, minmax(0, 1fr));
    gap: 2.5mm 3mm;
    min-height: 98vh;
    /* The page's edge would cut a table's last line off. */
    padding-inline: 0.4mm;
  }
  main > .wide,
  .across-1,
  #entrants,
  #about {
    grid-column-end: span 6;
  }
  .across-3 {
    grid-column-end: span 2;
  }
  #timetable-0 {
    grid-column-start: 1;
  }
  #heading,
  #about {
    order: -1;
  }
  .scroller,
  .lines,
  .timetable table {
    flex: auto;
  }
  .scroller {
    display: grid;
  }
  h1 {
    margin-bottom: 1mm;
    font-size: 16pt;
  }
  h2 {
    height: 4.4mm;
    font-size: 8.5pt;
  }

  #heading {
    display: flow-root;
    font-size: 10pt;
    line-height: 1.35;
  }
  figure {
    display: flex;
    float: right;
    align-items: flex-end;
    font-size: 7pt;
  }
  figcaption {
    padding-bottom: 1.5mm;
  }
  .qr {
    width: 22mm;
    border-radius: 0;
  }

  th,
  td {
    padding: 0 0.5mm;
    border: 0.2mm solid var(--outline);
    text-wrap-style: balance;
  }
  thead {
    background: var(--page);
    font-size: 6pt;
  }
  thead,
  .none {
    print-color-adjust: exact;
  }
  .none {
    background: var(--raised);
  }

  .cross table {
    table-layout: fixed;
  }
  .cross thead td {
    width: 22mm;
  }
  .cross.wide thead td {
    width: 36mm;
  }
  .cross thead tr {
    height: 4mm;
  }
  .cross tbody tr {
    height: 5.2mm;
  }
  .cross tbody th {
    padding-left: 1.2mm;
    font-size: 7pt;
    line-height: 1.05;
    text-align: left;
  }
  .cross b {
    display: block;
    font-weight: inherit;
  }
  .cross .total {
    width: 6.5mm;
    padding: 0;
  }
  .cross .crowded td {
    padding: 0;
    font-size: 5pt;
  }
  .cross .crowded thead td {
    width: 25mm;
  }
  .crowded i {
    display: inline;
  }
  .crowded b span {
    display: block;
  }
  .crowded th span.paper {
    display: none;
  }

  .lines {
    margin: 4mm 4mm 1mm 0;
  }
  .names {
    width: 34%;
  }
  .wide .names {
    width: 27%;
  }
  .names .name {
    justify-content: end;
    min-height: 4.6mm;
    text-align: right;
  }
  .bracket .match {
    width: 60mm;
    margin: 1mm 0 0 auto;
  }
  .bracket .side {
    min-height: 5mm;
    border-bottom: 0.2mm solid var(--outline);
  }

  .timetable {
    font-size: 6.5pt;
    line-height: 1.05;
    overflow-wrap: normal;
  }
  .timetable th,
  .stage {
    white-space: nowrap;
  }
  .timetable tr {
    height: 3.5mm;
  }
  .timetable .score {
    width: 14%;
    min-width: 4.5em;
  }
  .timetable.across-1 {
    font-size: 8.5pt;
  }
  .timetable.across-3,
  .across-3 thead {
    font-size: 5pt;
  }
  .across-3 tr {
    height: 2.6mm;
  }

  dl div {
    display: flex;
    gap: 2mm;
    font-size: 7pt;
  }
  dt {
    flex: 0 0 17mm;
  }
}

.entrance {
  max-width: 380px;
  margin: 9vh auto 0;
}

.entrance header {
  justify-items: center;
}

.entrance > :is(header, .quiet) {
  text-align: center;
  text-wrap: balance;
}

.works {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 36px 24px;
  padding: 0;
  list-style: none;
}

.picture {
  display: grid;
  width: 100%;
  aspect-ratio: 16 / 10;
  border-radius: 19px;
  background: #151515;
  object-fit: cover;
  transition: opacity 200ms;
}

video.picture {
  object-fit: contain;
}

div.picture {
  align-content: center;
  gap: 12px;
  padding: 0 15%;
  text-align: center;
}

a:hover .picture {
  opacity: 0.85;
}

.caption {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-top: 6px;
}

.figure {
  font-size: clamp(2rem, 6vw, 2.75rem);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

.rows {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  font-variant-numeric: tabular-nums;
}

.row > :last-child {
  text-align: end;
}

a.row {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface);
}

a.row > :last-child {
  flex: none;
}

a.row:hover {
  background: var(--pressed);
}

.status {
  color: var(--tone);
  font-size: 0.875rem;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

:is(th, td) {
  padding: 14px 0 14px 16px;
  border-bottom: 1px solid var(--hairline);
  font-weight: inherit;
  text-align: end;
}

td {
  white-space: nowrap;
}

th:first-child {
  padding-left: 0;
  text-align: start;
}

th .title {
  font-size: 1.3rem;
}

tfoot {
  font-weight: 600;
}

@media screen and (max-width: 480px) {
  table {
    font-size: 0.8rem;
  }
}

@media print {
  :root {
    color-scheme: light;
    --ground: #fff;
    --surface: #fff;
    --hairline: #bbb;
    --accent: #000;
    --good: #000;
    --danger: #000;
    --text: #000;
    --secondary: #444;
    font-size: 13px;
  }

  :is(.masthead :is(nav, form, img), .actions) {
    display: none;
  }

  .card {
    padding: 0;
  }

  tr {
    break-inside: avoid;
  }

  tfoot {
    display: table-row-group;
  }
}

:root {
  --danger: #b42323;
  --danger-tint: #fbe6e4;
  --divider: #e4e2db;
  --neutral-tint: #ecebe6;
  --orange: #a8440a;
  --orange-tint: #fce9da;
  --purple: #6639b0;
  --purple-tint: #eee7fa;
  --success: #226e36;
  --success-tint: #e2f2e5;
  --teal: #0b6e72;
  --teal-tint: #ddf1f0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --danger: #ff9a90;
    --danger-tint: #45201f;
    --divider: #2c3955;
    --neutral-tint: #28354f;
    --orange: #ffae78;
    --orange-tint: #42291c;
    --purple: #c3a6ff;
    --purple-tint: #2f2755;
    --success: #7fd696;
    --success-tint: #173627;
    --teal: #6fd6d3;
    --teal-tint: #12373e;
  }
}

h1 {
  font-size: 1.375rem;
}

.overline {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 500;
  letter-spacing: 0.06em;
  margin-top: 0;
  text-transform: uppercase;
}

section {
  margin: 0 auto;
  width: min(100% - 40px, 40rem);
}

article {
  background: var(--surface);
  border-radius: 16px;
  box-shadow: 0 1px 2px rgb(10 16 29 / 7%);
  break-inside: avoid;
  display: grid;
  gap: 12px;
  grid-template-columns: auto minmax(0, 1fr);
  margin-top: 12px;
  padding: 14px;
}

article p {
  margin: 0;
}

article .muted {
  font-size: 0.875rem;
  text-wrap: balance;
}

h3,
.date strong {
  font-family: Montserrat, system-ui, sans-serif;
}

h3 {
  font-size: 1rem;
  margin: 0 0 2px;
}

.date {
  align-self: start;
  background: var(--purple-tint);
  border-radius: 12px;
  color: var(--purple);
  display: grid;
  line-height: 1.2;
  min-width: 3.125rem;
  padding: 7px 0;
  text-align: center;
}

.date span {
  font-size: 0.75rem;
  font-weight: 500;
  text-transform: uppercase;
}

.date strong {
  font-size: 1.25rem;
}

.campout .date {
  background: var(--success-tint);
  color: var(--success);
}

.den_meeting .date {
  background: var(--teal-tint);
  color: var(--teal);
}

.derby .date {
  background: var(--orange-tint);
  color: var(--orange);
}

.pack_night .date {
  background: var(--primary-tint);
  color: var(--primary);
}

.canceled .date {
  background: var(--neutral-tint);
  color: var(--text-muted);
}

.canceled h3 {
  color: var(--text-muted);
  text-decoration: line-through;
}

.details,
.notice,
details {
  grid-column: 1 / -1;
}

.details {
  white-space: pre-line;
}

.notice {
  background: var(--danger-tint);
  border-radius: 12px;
  color: var(--danger);
  font-size: 0.875rem;
  padding: 10px 14px;
}

.reply-by {
  background: var(--orange-tint);
  color: var(--orange);
}

details {
  border-top: 1px solid var(--divider);
  margin-bottom: -12px;
}

summary {
  color: var(--primary);
  cursor: pointer;
  font-weight: 500;
  padding: 11px 0;
}

dl {
  display: grid;
  gap: 6px 12px;
  grid-template-columns: max-content minmax(0, 1fr);
  margin: 0 0 12px;
}

dt {
  color: var(--text-muted);
  text-align: right;
}

dd {
  margin: 0;
}

/* Large text on a phone: a second column would be narrower than a word. */
@container (max-width: 15rem) {
  section {
    width: 100%;
  }

  section > :not(article) {
    margin-inline: 14px;
  }

  article,
  dl {
    grid-template-columns: minmax(0, 1fr);
  }

  .date,
  dt {
    justify-self: start;
  }
}

@media print {
  header,
  .button {
    display: none;
  }

  main {
    box-shadow: none;
    margin-top: 0;
  }

  article {
    border: 1px solid var(--divider);
  }
}

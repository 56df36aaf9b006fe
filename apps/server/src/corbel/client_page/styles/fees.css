.fees nav {
  margin-top: 16px;
}
.fee-summary {
  display: grid;
  gap: 12px;
  margin-bottom: 4px;
  padding: 16px;
  border-radius: var(--radius);
  background: var(--muted);
  break-inside: avoid;
}
.fee-balance,
.fee-balance small {
  color: var(--muted-foreground);
  font-size: 0.875rem;
  font-weight: 400;
}
.fee-balance strong {
  display: block;
  color: var(--foreground);
  font-size: clamp(1.375rem, 7vw, 2rem);
  line-height: 1.2;
}
.fee-balance small {
  white-space: nowrap;
}
.fee-row {
  flex-wrap: wrap;
  align-items: start;
  row-gap: 6px;
}
.fee-row h3 {
  flex: 1;
}
.fee-figures {
  display: grid;
  gap: 2px;
  width: 100%;
  font-size: 0.875rem;
}
.fee-figures div {
  display: flex;
  flex-wrap: wrap;
  column-gap: 12px;
}
.fee-figures dt {
  flex: 1 1 6em;
  color: var(--muted-foreground);
}
.fee-figures dd {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
}
.fee-summary dd,
.fee-row div:last-child dd {
  font-weight: 600;
}
.fee-figures time {
  display: inline-block;
}

.request {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  break-inside: avoid;
}
.request + .request {
  margin-top: 14px;
}
.request-page-title {
  margin-bottom: 14px;
}
.request-title {
  font-size: 1.125rem;
  font-weight: 600;
}
.request-photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 10px;
  min-width: 0;
  padding: 0;
  border: 0;
}
.request-photos > :only-of-type {
  grid-column: span 2;
}
.request-photos img,
.receipt li img {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--muted);
  object-fit: cover;
}
.request-option {
  position: relative;
}
.request-option label {
  cursor: pointer;
}
.request-option span {
  display: flex;
  gap: 8px;
  padding-top: 10px;
  font-size: 0.875rem;
  font-weight: 500;
}
.request-option input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--foreground);
}
.request-option:has(:checked) img {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}
.request-enlarge {
  position: absolute;
  top: 0;
  right: 0;
  padding: 8px;
}
.request-enlarge .icon {
  display: block;
  width: 32px;
  height: 32px;
  padding: 8px;
  border-radius: 50%;
  background: rgb(0 0 0 / 58%);
  color: #fff;
  overflow: visible;
}
.request-drawing {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}
.request-drawing img {
  width: 100%;
  aspect-ratio: 7 / 5;
  background: #fff;
  object-fit: contain;
}
.request-drawing > span {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 14px;
  background: var(--muted);
}
.request-field {
  display: grid;
  gap: 6px;
}
.request-field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.request-field label span {
  font-weight: 400;
}
.request-field :is(input, textarea) {
  width: 100%;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--muted);
  color: inherit;
  font: inherit;
}
.request-field textarea {
  min-height: 4.5rem;
  max-height: 14rem;
  field-sizing: content;
  resize: vertical;
}
.request-field [aria-invalid] {
  border-color: var(--destructive);
}
.field-error {
  color: var(--destructive);
  font-size: 0.875rem;
  font-weight: 500;
}
.request-alert {
  margin-bottom: 14px;
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--destructive-surface);
  color: var(--destructive);
}
.request-pages,
.receipt-actions,
.confirmation .button-row {
  margin-top: 20px;
}
.decisions-title {
  margin-block: 28px 2px;
}
.decision {
  position: relative;
  flex-wrap: wrap;
  align-items: start;
  row-gap: 2px;
}
.decision h3 {
  flex: 1;
}
.decision p {
  width: 100%;
}
/* Extends the receipt link's target over its whole row. */
.decision a::after {
  position: absolute;
  inset: 0;
  content: "";
}
.confirmation {
  width: min(26rem, 100vw - 32px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--background);
  color: inherit;
}
.confirmation::backdrop {
  background: rgb(0 0 0 / 50%);
}
.confirmation p {
  margin-top: 8px;
}
:is(.confirmation, .receipt, .request) .button-row {
  flex-wrap: wrap;
  white-space: nowrap;
}
.receipt h1 {
  margin-block: 10px 6px;
  font-size: 2.125rem;
}
.receipt h2 {
  margin-block: 32px 4px;
}
.receipt dl {
  margin-top: 20px;
  border-top: 1px solid var(--border);
}
.receipt dl div {
  display: grid;
  grid-template-columns: minmax(6.5rem, 1fr) 3fr;
  align-items: baseline;
  gap: 8px;
  padding-block: 10px;
  border-bottom: 1px solid var(--border);
}
.receipt dt {
  color: var(--muted-foreground);
  font-size: 0.875rem;
}
.receipt ul {
  padding: 0;
}
.receipt li a {
  flex: 0 0 96px;
}
.receipt code {
  display: block;
  font-size: 0.75rem;
}
.receipt [hidden] {
  display: none;
}
@media print {
  .request-alert,
  .request-field,
  .request-enlarge {
    display: none;
  }
  .receipt dl div {
    padding-block: 4px;
  }
}

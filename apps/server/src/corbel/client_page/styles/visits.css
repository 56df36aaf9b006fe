.visit {
  margin-bottom: 32px;
  break-inside: avoid;
}
.visit:last-child {
  margin-bottom: 0;
}
.visit p {
  margin-top: 2px;
}
/* content-visibility defers lazy images until a mosaic is close to the viewport. */
.mosaic {
  display: grid;
  grid-auto-rows: minmax(0, 1fr);
  gap: 3px;
  aspect-ratio: 16 / 9;
  margin-top: 12px;
  overflow: hidden;
  border-radius: var(--radius);
  content-visibility: auto;
}
.mosaic-2 {
  grid-template-columns: 1fr 1fr;
}
.mosaic-3 {
  grid-template-columns: 2fr 1fr;
}
.mosaic-3 > :first-child {
  grid-row: span 2;
}
.mosaic a {
  position: relative;
  background: var(--muted);
  cursor: zoom-in;
}
.mosaic img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.mosaic a:focus-visible::after {
  position: absolute;
  inset: 6px;
  border: 2px solid #fff;
  border-radius: 8px;
  outline: 2px solid #141414;
  content: "";
}
.mosaic-overflow {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 58%);
  color: #fff;
  font-size: 1.125rem;
  font-weight: 600;
  print-color-adjust: exact;
}
.photo-list {
  display: grid;
  gap: 12px;
  margin-top: 16px;
}
.photo-list a {
  border-radius: var(--radius);
}
.photo-list img {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius);
  background: var(--muted);
  object-fit: contain;
}

@media print {
  .mosaic {
    aspect-ratio: 3 / 1;
  }
  .photo-list {
    grid-template-columns: 1fr 1fr;
  }
}

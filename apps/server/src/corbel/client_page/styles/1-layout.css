.container {
  width: 100%;
  max-width: 760px;
  margin-inline: auto;
  padding-inline: 20px;
}
.two-columns .container {
  max-width: 1120px;
}
main {
  flex: 1;
}
.masthead {
  border-bottom: 1px solid var(--border);
}
.brand {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  width: fit-content;
  min-height: 68px;
  padding-block: 8px;
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.2;
  text-decoration: none;
}
/* Logos are drawn for paper, so they keep a white ground in dark mode. */
.brand-logo {
  flex: none;
  width: auto;
  max-width: 40vw;
  height: 40px;
  padding: 2px;
  border-radius: 8px;
  background: #fff;
  object-fit: contain;
}
.back-link {
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  max-width: 100%;
  min-height: 48px;
  margin-block: 12px;
  font-weight: 500;
  text-decoration: none;
}
.back-link bdi {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.project-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px 32px;
  margin-block: 32px 20px;
}
.long-title {
  font-size: clamp(1.5rem, 4vw, 2.25rem);
  line-height: 1.2;
}

.project-heading p {
  margin-top: 6px;
}
.subpage-title {
  margin-bottom: 8px;
}
.cover {
  aspect-ratio: 3 / 2;
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--muted);
}
.cover img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.sections {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 36px 56px;
  margin-top: 36px;
}
/* Browsers fetch lazy images far below the fold at once, and those slow the cover on a slow link.
   Holding them off-screen for a moment gives the cover the whole link, without a script. */
@media screen and (max-width: 899px) {
  .cover + .sections {
    animation: defer-photos 0.5s step-end;
  }
  .sections img {
    translate: var(--photo-offset, none);
  }
}
@keyframes defer-photos {
  from {
    --photo-offset: -20000px;
  }
}
section > h2 {
  margin-bottom: 14px;
}
.page-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  padding-block: 44px 28px;
  color: var(--muted-foreground);
  font-size: 0.75rem;
}
@page {
  margin: 14mm 10mm;
}

@media print {
  nav,
  .back-link,
  .button {
    display: none !important;
  }
  body,
  .sections {
    display: block;
    min-height: 0;
  }
  section {
    margin-bottom: 32px;
  }

  .subpage {
    margin-top: 20px;
  }

  .page-footer {
    padding-block: 20px 0;
    break-inside: avoid;
  }
  :focus-visible {
    outline: none;
  }
  h2,
  h3 {
    break-after: avoid;
  }
  .cover {
    aspect-ratio: 5 / 2;
  }
}
/* Scrolls from edge to edge. The padding also leaves room for the focus ring. */
.section-links {
  display: flex;
  gap: 8px;
  margin: -6px -20px;
  padding: 6px 20px;
  overflow-x: auto;
  scrollbar-width: none;
}
.section-links a {
  flex: none;
  padding: 12px 14px;
  border-radius: 22px;
  background: var(--muted);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}
@media screen and (min-width: 900px) {
  .two-columns .cover {
    aspect-ratio: 5 / 2;
  }
  .two-columns .sections {
    grid-template: repeat(4, auto) 1fr / minmax(0, 1fr) 380px;
    row-gap: 0;
  }
  .two-columns .sections > * {
    grid-column: 2;
    margin-bottom: 36px;
  }
  .two-columns .sections > .timeline {
    grid-area: 1 / 1 / -1;
    margin-bottom: 0;
  }
}

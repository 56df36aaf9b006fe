#drawings > h2 {
  margin-bottom: 2px;
}
.drawing-list {
  padding: 0;
  list-style: none;
}
.drawing-list .row {
  gap: 0;
}
.drawing-link {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  text-decoration: none;
}
.drawing-link:hover h3 {
  text-decoration: underline;
}
.drawing-thumbnail {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: min(104px, 25vw);
  aspect-ratio: 1.414;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--muted);
  color: var(--muted-foreground);
}
.drawing-thumbnail img {
  width: 100%;
  height: 100%;
  background: #fff;
  object-fit: contain;
}
.drawing-number {
  font-size: 0.75rem;
}
.drawing-revision {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
  margin-top: 2px;
}
.drawing-revision abbr {
  text-decoration: none;
}
.drawing-revision time {
  display: inline-block;
}
.drawing-download {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  margin-right: -14px;
  border-radius: 24px;
}
.drawing-download:hover {
  background: var(--muted);
}
.drawing-overflow summary {
  min-height: 52px;
  font-weight: 600;
  cursor: pointer;
}
.drawing-overflow summary::-webkit-details-marker {
  display: none;
}
.drawing-overflow[open] summary .icon {
  rotate: 180deg;
}
.drawing-footer {
  margin-top: 12px;
}
@media print {
  .drawing-download,
  .drawing-overflow summary {
    display: none;
  }
  .drawing-overflow::details-content {
    content-visibility: visible;
  }
}

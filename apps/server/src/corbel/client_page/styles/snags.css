#snags {
  break-inside: avoid;
}
.snag-counts {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  margin-bottom: 8px;
}
.snag-counts strong {
  font-weight: 600;
}

.studio-contact {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  width: 100%;
  margin-bottom: 16px;
  color: var(--foreground);
  font-size: 0.875rem;
  font-style: normal;
}
.studio-contact strong {
  width: 100%;
  font-size: 1rem;
  font-weight: 600;
}
.studio-contact a {
  padding: 14px 18px;
  border-radius: 24px;
  background: var(--muted);
  font-weight: 500;
  text-decoration: none;
}

@media print {
  .studio-contact a {
    padding: 0 16px 0 0;
    background: none;
  }
}

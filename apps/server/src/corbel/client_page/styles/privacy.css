.privacy {
  padding-block: 48px 64px;
}
.privacy h1 {
  margin-bottom: 12px;
}
.privacy h2 {
  margin-block: 32px 12px;
  padding-top: 24px;
  border-top: 1px solid var(--border);
}
.privacy dt {
  margin-top: 16px;
  font-weight: 600;
  break-after: avoid;
}
.privacy-link {
  padding-block: 16px;
}
@media print {
  .privacy {
    padding-block: 0;
    font-size: 0.875rem;
  }
  .privacy-link {
    display: none;
  }
}

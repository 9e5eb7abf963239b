.page {
  display: block;
  width: 100%;
}

.easel {
  display: none;
}

@media screen {
  .page {
    border: 1px solid var(--divider);
    border-radius: 8px;
  }
  .page + .page {
    margin-top: 12px;
  }
}

@media print {
  .page {
    max-height: 99vh;
    object-fit: contain;
    break-before: page;
  }
}

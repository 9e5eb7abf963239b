.back {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: var(--control-height);
  margin: -10px 0 -4px -4px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
@media (max-width: 36em) {
  .actions,
  .actions > * {
    flex: auto;
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.chip {
  position: relative;
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  background: var(--card);
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}
.chip:hover {
  border-color: var(--outline);
}
.chip:has(:checked) {
  border-color: var(--accentFill);
  background: var(--accentFill);
  color: var(--onFill);
}
.chip:has(:focus-visible) {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}
.chip input {
  position: absolute;
  opacity: 0;
  cursor: inherit;
}

.cell {
  display: flex;
  flex-direction: column;
  justify-content: center;
  width: 112px;
  min-height: 46px;
  margin: -6px -9px;
  padding: 4px 8px;
  border: 1.5px solid transparent;
  border-radius: 8px;
  background: none;
  color: var(--secondary);
  font-size: 11px;
  line-height: 16px;
  text-align: left;
  /* Keeps a focused cell clear of the sticky day headings. */
  scroll-margin-top: 120px;
}
.cell:enabled {
  cursor: pointer;
}
.cell:enabled:hover {
  border-color: currentColor;
}
.cell:focus-visible {
  outline: 2px solid var(--accent);
}
.cell[data-draft] {
  border: 1.5px dashed currentColor;
}

.title {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  font-size: 12px;
  font-weight: 700;
}

.flag {
  align-self: flex-start;
  margin: 2px -3px 1px;
  padding: 0 5px;
  border-radius: 5px;
  background: var(--dangerFill);
  color: var(--onFill);
  font-weight: 600;
}
.flag svg {
  vertical-align: -1px;
}

.add {
  align-self: center;
  opacity: 0.25;
}
.cell:is(:hover, :focus-visible) .add {
  opacity: 1;
}
.cell:disabled .add {
  display: none;
}

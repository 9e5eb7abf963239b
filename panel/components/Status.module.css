.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  width: max-content;
  max-width: 70vw;
  padding: 3px 9px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 700;
  line-height: 16px;
}
.pill[data-tag] {
  border-radius: 8px;
}
.pill:not([data-tag])::before {
  content: '';
  flex: none;
  border: 3px solid;
  border-radius: 50%;
}

.hero {
  display: flex;
  flex-wrap: wrap;
  margin: 0;
  overflow: hidden;
  border-radius: 16px;
  background: linear-gradient(135deg, var(--accentFill), var(--accentDeep)) var(--accentFill);
  color: var(--onFill);
  font-size: 14px;
  font-weight: 600;
  print-color-adjust: exact;
}

.figure {
  display: flex;
  flex: 1 1 50%;
  flex-direction: column;
  justify-content: space-between;
  gap: 2px;
  padding: 14px 16px;
  box-shadow:
    -1px 0 var(--onFillFaint),
    0 -1px var(--onFillFaint);
}
.figure dd {
  margin: 0;
}
.figure b {
  font-size: 22px;
  font-weight: 800;
  line-height: 1.3;
}
@media (min-width: 62em) {
  .figure {
    flex-basis: 25%;
    padding: 16px 20px;
  }
  .figure b {
    font-size: 28px;
  }
}

.bar {
  margin: 8px 0 4px;
  border-radius: 2px;
  background: var(--onFillFaint);
}
.bar div {
  height: 4px;
  border-radius: inherit;
  background: var(--onFill);
}

.main {
  font-size: 14px;
  font-weight: 600;
  line-height: 20px;
}

.below {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 400;
  line-height: 17px;
  white-space-collapse: preserve-breaks;
}

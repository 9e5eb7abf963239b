.sheet {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  max-width: 640px;
  margin: 0 auto;
  padding: min(32px, 5vw);
  background: var(--paper);
  color: var(--ink);
}

.code {
  width: min(100%, 380px);
  height: auto;
}

/* Exactly one sheet of any paper: the code takes the room that the words leave. */
@media print {
  .sheet {
    max-width: none;
    height: 99vh;
  }
  .code {
    flex: 1 1 0;
    width: 100%;
    min-height: 0;
  }
}

.frame {
  overflow: hidden;
  container-type: inline-size;
}

.scroller {
  position: relative;
  overflow: auto;
  outline: none;
}
.frame:has(.scroller:focus-visible) {
  outline: 2px solid var(--brand);
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}
.table thead {
  position: sticky;
  top: 0;
  z-index: 2;
}
.table :is(th, td) {
  padding: 10px 12px;
  background: inherit;
  text-align: left;
}
.table thead tr {
  background: var(--inset);
  color: var(--secondary);
  font-size: 13px;
}
.table tbody tr {
  border-top: 1px solid var(--divider);
  background: var(--card);
}
@media (hover: hover) {
  .table tbody tr:hover {
    background: color-mix(in srgb, var(--inset) 50%, var(--card));
  }
}
.table :is(.numeric, .actions) {
  text-align: right;
}
.table td.numeric,
.actions {
  white-space: nowrap;
}
.actions > * {
  vertical-align: middle;
}
.sticky {
  position: sticky;
  left: 0;
  z-index: 1;
}

@container (max-width: 480px) {
  .sticky {
    min-width: 112px;
    max-width: 128px;
    overflow-wrap: break-word;
    box-shadow: inset -1px 0 var(--divider);
  }

  .table[data-stacks='true'] {
    &,
    tbody {
      display: block;
    }
    thead,
    td:empty {
      display: none;
    }
    tbody tr {
      display: flex;
      flex-wrap: wrap;
      gap: 10px 12px;
      margin-top: -1px;
      padding: 14px 16px;
    }
    td {
      flex: auto;
      min-width: calc(50% - 6px);
      padding: 0;
      overflow-wrap: anywhere;
    }
    td:first-child {
      width: 100%;
      font-weight: 600;
    }
    td:not(:first-child, .actions) {
      text-align: left;
    }
    td:not(:first-child, .actions)::before {
      content: attr(data-title);
      display: block;
      color: var(--secondary);
      font-size: 12px;
    }
    .actions {
      align-self: end;
      white-space: normal;
    }
  }
}

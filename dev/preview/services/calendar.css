.calendar {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  place-items: center;
  padding: 8px 0;

  strong {
    grid-column: span 5;
    justify-self: start;
    padding-inline-start: 8px;
    font-size: 16px;
  }

  small {
    color: var(--text-muted);
  }

  button {
    width: 38px;
    height: 38px;
    border: 0;
    border-radius: 50%;
    background: none;
    color: inherit;
    font: inherit;
    font-size: 16px;
    cursor: pointer;
  }

  button[aria-pressed='true'] {
    background: var(--primary);
    color: var(--surface);
  }
}

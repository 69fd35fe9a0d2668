main {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  padding: 0 16px;
  background: light-dark(#dde3ed, #070a10);
}

.phone-frame {
  flex: none;
  box-sizing: content-box;
  max-height: calc(100dvh - 52px);
  border: 10px solid #10141c;
  border-radius: 54px;
  background: var(--background);
  box-shadow:
    0 0 0 2px #4a5568,
    0 24px 60px rgb(15 25 45 / 35%);
}

aside {
  flex: 0 1 660px;
  height: min(100dvh, 844px);
  padding-top: 16px;
  overflow-y: auto;
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 12px;
  padding-bottom: 12px;
}

header {
  display: grid;
  grid-template-columns: 44px 1fr;
  column-gap: 12px;
  margin-bottom: 16px;

  img {
    grid-row: span 2;
    border-radius: 23%;
  }
}

h1 {
  margin: 0;
  font-size: 22px;
  line-height: 26px;
}

section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-content: start;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);

  > :not(button) {
    width: 100%;
  }
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0 0 4px;
  font-size: 15px;
  font-weight: 600;

  .icon {
    color: var(--primary);
  }
}

p,
output {
  margin: 0;
  color: var(--text-muted);
  font-size: 13px;
  line-height: 18px;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 28px;
  white-space: nowrap;
}

button,
select {
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  font: inherit;
  cursor: pointer;
}

select {
  min-width: 0;
  border-inline-end: 6px solid transparent;
  background: var(--surface-muted);
  color: inherit;
  text-overflow: ellipsis;
}

button {
  background: var(--primary-soft);
  color: var(--primary);
  font-weight: 500;

  &:active,
  &:disabled {
    opacity: 0.55;
  }
}

[role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, white 9px, transparent 10px) left / 24px
    no-repeat light-dark(#b4bfcf, #465267);
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;

  &:checked {
    background-color: var(--primary);
    background-position: right;
  }
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

body {
  overflow: hidden;
}

.viewfinder,
.viewfinder img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.system-ui {
  position: fixed;
  inset: 0;
  /* Above the modals of react-native-web. */
  z-index: 10000;
  pointer-events: none;

  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
}

body:has([aria-label='Close camera'], .home-screen) .system-ui {
  color: white;
}

.status-bar {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 28px 0 36px;

  time {
    flex: 1;
    font-size: 16px;
    font-weight: 600;
  }

  .icon:last-child {
    font-size: 25px;
  }
}

.home-indicator {
  position: absolute;
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-sheet,
.home-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  pointer-events: auto;
}

.system-sheet {
  padding-top: 47px;
  background: var(--surface);

  header {
    display: grid;
    grid-template-columns: 84px 1fr 84px;
    align-items: center;
    border-bottom: 1px solid var(--border);
    font-size: 16px;
    text-align: center;
  }

  button {
    height: 48px;
    color: var(--primary);
  }

  strong {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  iframe,
  img {
    flex: 1;
    width: 100%;
    min-height: 0;
    border: 0;
    object-fit: contain;
  }
}

.home-screen {
  gap: 24px;
  padding: 96px 12px 56px;
  background: linear-gradient(165deg, #0f2557, #1b5c8f 60%, #2a8f96);

  time {
    font: 500 76px/1 Roboto;
    text-align: center;
  }

  img {
    border-radius: 23%;
  }

  .notices {
    flex: 1;
    overflow-y: auto;

    button {
      display: grid;
      grid-template-columns: 40px 1fr;
      column-gap: 12px;
      width: 100%;
      margin-bottom: 8px;
      padding: 14px;
      border-radius: 20px;
      background: var(--surface);
      color: var(--text);
      text-align: start;
    }

    img {
      grid-row: span 2;
    }
  }

  .app-icon {
    display: grid;
    grid-template-columns: 62px;
    gap: 4px;
    align-self: center;
  }
}

.system-message {
  position: absolute;
  inset: auto 32px 112px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #2b3444;
  color: white;
  text-align: center;
  animation: fade-out 0.3s 3s forwards;

  p {
    max-height: 4lh;
    margin: 0;
    overflow: hidden;
    white-space: pre-line;
  }
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}

:root {
  --preview-page: #e9ebee;
  --preview-surface: #ffffff;
  --preview-control: #f0f0f0;
  --preview-border: #d5d9de;
  --preview-text: #000000;
  --preview-muted: #5c5c5c;
  --preview-error: #cc0000;
  --preview-font: 14px/20px Roboto_400Regular, system-ui, sans-serif;
  --preview-strong-font: 14px/20px Roboto_500Medium, system-ui, sans-serif;
  --preview-shadow: 0 8px 32px rgb(0 0 0 / 20%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --preview-page: #18181a;
    --preview-surface: #242426;
    --preview-control: #3a3a3c;
    --preview-border: #48484a;
    --preview-text: #f2f2f7;
    --preview-muted: #b8b8bd;
    --preview-error: #ff8a80;
  }
}

body {
  background: var(--preview-page);
}

.preview-phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* The breakpoint equals WIDE_WINDOW_WIDTH in PanelDock.tsx. */
@media (min-width: 1000px) {
  :root {
    --phone-height: min(844px, 100vh - 32px);
    --phone-top: calc((100vh - var(--phone-height)) / 2);
  }

  .preview-phone {
    position: fixed;
    top: var(--phone-top);
    right: calc(50% + 20px);
    width: 390px;
    height: var(--phone-height);
    border-radius: 28px;
    contain: paint;
    box-shadow:
      0 0 0 1px var(--preview-border),
      var(--preview-shadow);
  }
}

.preview-message {
  max-width: 420px;
  margin: auto;
  padding: 20px;
  color: var(--preview-text);
  font: var(--preview-font);
  text-align: center;
}

.preview-message h1 {
  font-size: 24px;
  font-weight: 400;
  line-height: 30px;
}

.preview-banner {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 1;
  max-width: 420px;
  margin: auto;
  border-radius: 20px;
  box-shadow: var(--preview-shadow);
  animation: preview-banner 5s forwards;
}

@keyframes preview-banner {
  0%,
  100% {
    opacity: 0;
  }
  4%,
  96% {
    opacity: 1;
  }
}

.preview-notification {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 10px 14px;
  border: 1px solid var(--preview-border);
  border-radius: 20px;
  background: var(--preview-surface);
}

.preview-notification button,
.preview-panel button {
  min-height: 34px;
  padding: 0 14px;
  border: 0;
  border-radius: 17px;
  background: var(--preview-control);
  color: var(--preview-text);
  font: var(--preview-font);
  cursor: pointer;
}

.preview-notification button:active,
.preview-panel button:active {
  opacity: 0.55;
}

.preview-notification button.preview-notification-text {
  display: grid;
  flex: 1;
  padding: 0;
  border-radius: 0;
  background: none;
  text-align: left;
  overflow-wrap: anywhere;
}

.preview-notification strong {
  font: var(--preview-strong-font);
}

.preview-notification span {
  color: var(--preview-muted);
}

/* The handle is narrower than the app's 20-point gutter, so it covers no control. */
.preview-handle {
  position: fixed;
  right: 0;
  bottom: 96px;
  width: 10px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: rgb(133 137 142 / 45%);
  cursor: pointer;
}

.preview-panel {
  position: fixed;
  inset: 0 0 0 auto;
  box-sizing: border-box;
  width: min(400px, 100vw);
  padding: 12px 20px;
  overflow-y: auto;
  background: var(--preview-surface);
  box-shadow: var(--preview-shadow);
  color: var(--preview-text);
  color-scheme: light dark;
  font: var(--preview-font);
}

@media (min-width: 1000px) {
  .preview-panel {
    inset: var(--phone-top) auto auto calc(50% + 20px);
    max-height: var(--phone-height);
    border-radius: 28px;
    box-shadow: none;
  }
}

.preview-panel h2 {
  margin: 8px 0;
  font-size: 22px;
  font-weight: 400;
  letter-spacing: -0.6px;
  line-height: 28px;
}

.preview-panel p {
  margin: 0;
  color: var(--preview-muted);
}

.preview-panel p[role='alert'] {
  color: var(--preview-error);
}

.preview-panel details {
  border-top: 1px solid var(--preview-border);
}

.preview-panel summary {
  padding: 11px 0;
  font: var(--preview-strong-font);
  cursor: pointer;
}

.preview-panel summary span {
  float: right;
  color: var(--preview-muted);
  font: var(--preview-font);
}

.preview-panel button[aria-pressed='true'] {
  background: var(--preview-text);
  color: var(--preview-surface);
}

.preview-panel select,
.preview-panel textarea,
.preview-panel pre {
  box-sizing: border-box;
  margin: 0;
  padding: 7px 10px;
  border: 0;
  border-radius: 12px;
  background: var(--preview-control);
  color: inherit;
  font: inherit;
}

.preview-panel select {
  width: 170px;
}

.preview-panel textarea {
  resize: vertical;
}

.preview-panel pre {
  font: 12px/16px monospace;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.preview-stack {
  display: grid;
  gap: 8px;
  padding-bottom: 14px;
}

.preview-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.preview-row button {
  flex: none;
}

.preview-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

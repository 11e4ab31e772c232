[hidden] {
  display: none !important;
}

/* Desktop browsers size the popup to its content, up to 600 pixels high. */
.popup {
  display: flex;
  flex-direction: column;
  width: 380px;
  max-height: 600px;
  margin: 0 auto;
}

/* On a phone the popup is a sheet as wide as the screen. */
@media (pointer: coarse) and (max-device-width: 500px) {
  .popup {
    width: 100%;
    max-height: 100dvh;
    padding-bottom: env(safe-area-inset-bottom);
  }
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  height: 48px;
  padding: 4px 16px 0;
}

.header h1 {
  display: flex;
  flex: 1;
}

.icon-button {
  display: grid;
  place-items: center;
  width: var(--small-control-height);
  height: var(--small-control-height);
  margin-right: -8px;
  border-radius: 50%;
  color: var(--text-secondary);
}

.icon-button:hover {
  background: var(--inset);
}

.view-tabs {
  display: flex;
  flex: none;
  margin: 0 16px;
  box-shadow: inset 0 -1px var(--border);
}

.view-tabs button {
  flex: 1;
  height: calc(var(--small-control-height) + 4px);
  border-bottom: 2px solid transparent;
  color: var(--text-tertiary);
  font-weight: 500;
  transition: color 200ms;
}

.view-tabs button:hover,
.view-tabs [aria-selected='true'] {
  color: var(--text-primary);
}

.view-tabs button[aria-selected='true'] {
  border-bottom-color: var(--inverse);
}

.view,
.stack,
.actions {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.view {
  padding: 10px 16px 14px;
  overflow-y: auto;
}

.view > *,
.panel > * {
  flex-shrink: 0;
}

.panel {
  display: contents;
}

/* It takes the height that the fixed parts leave, and scrolls at the popup's edge. */
.view .scroll-area {
  flex-shrink: 1;
  min-height: 46px;
  margin: 0 -16px;
  padding: 0 16px;
  overflow-y: auto;
}

.field-row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.inline-row {
  display: flex;
  align-items: center;
  gap: 5px;
}

.caption {
  display: flex;
  justify-content: center;
  gap: 4px;
  white-space: nowrap;
}

.accent-text {
  color: var(--accent-text);
}

.success-text {
  color: var(--success);
}

.code-field:not(:placeholder-shown) {
  font-size: 18px;
  font-weight: 600;
  letter-spacing: 3px;
  text-transform: uppercase;
}

.code-field {
  text-align: center;
}

.code-field[aria-invalid='true'] {
  border-color: var(--destructive);
}

.search-field {
  position: relative;
}

.search-field .icon {
  position: absolute;
  top: 50%;
  left: 14px;
  color: var(--text-tertiary);
  translate: 0 -50%;
}

.search-field .text-field {
  padding-left: 40px;
  border-radius: 24px;
  appearance: none;
}

.search-field ::-webkit-search-cancel-button {
  filter: grayscale(1);
}

.view .empty-state {
  padding: 20px 16px 12px;
}

.view .empty-state:last-child {
  padding: 32px 16px;
}

.success-heading {
  padding-top: 2px;
  text-align: center;
}

.success-heading .icon {
  color: var(--success);
}

.success-heading h2 {
  margin: 2px 0 4px;
  font-size: 18px;
  font-weight: 500;
  line-height: 24px;
}

.steps {
  display: grid;
  gap: 10px;
  margin-bottom: 4px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  counter-reset: step;
  font-size: 13px;
}

.steps li {
  display: flex;
  gap: 10px;
}

.steps li::before {
  flex: none;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--highlight);
  content: counter(step);
  counter-increment: step;
  font-size: 11px;
  font-weight: 600;
  text-align: center;
}

.skeleton {
  height: 48px;
  border-radius: 12px;
  background: var(--inset);
}

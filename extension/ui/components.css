.wordmark {
  font-size: 22px;
  font-weight: 700;
  letter-spacing: -0.5px;
  line-height: 28px;
}

.wordmark span {
  color: var(--accent);
}

.icon {
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  font-family: Ionicons, sans-serif;
  font-weight: 400;
  line-height: 1;
}

.icon::before {
  content: attr(data-glyph);
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: color-mix(in srgb, currentColor 14%, transparent);
}

.card {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.spinner {
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 800ms linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  font-size: 15px;
  font-weight: 600;
  transition: opacity 200ms;
}

.button:enabled:hover {
  opacity: 0.88;
}

.button:enabled:active {
  opacity: 0.7;
}

.button:disabled:not([aria-busy='true']) {
  opacity: 0.45;
}

.button-accent {
  background: var(--accent);
  color: var(--on-accent);
}

.button-primary {
  background: var(--inverse);
  color: var(--on-inverse);
}

.button-accent:disabled:not([aria-busy='true']),
.button-primary:disabled:not([aria-busy='true']) {
  background: var(--inset);
  color: var(--text-tertiary);
  opacity: 1;
}

.button-outline {
  border-color: var(--control-border);
}

.button-destructive {
  border-color: var(--control-border);
  color: var(--destructive);
}

.button-text {
  color: var(--text-secondary);
  font-weight: 500;
}

.button-pill,
.button-link {
  min-height: var(--small-control-height);
  font-size: 13px;
  font-weight: 500;
}

.button-pill {
  padding: 0 13px;
  border-color: var(--border);
  border-radius: 24px;
  color: var(--text-secondary);
}

.button-pill:enabled:hover {
  border-color: var(--control-border);
}

.button-link {
  padding: 0;
  border: 0;
  border-radius: 4px;
  color: var(--accent-text);
  font-weight: 400;
}

.text-field {
  width: 100%;
  min-width: 0;
  height: var(--control-height);
  padding: 0 14px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--inset);
  font-size: var(--field-font-size);
}

.text-field::placeholder {
  color: var(--text-tertiary);
}

.text-field:focus-visible {
  outline-offset: -1px;
}

.banner {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  min-height: var(--small-control-height);
  padding: 0 12px;
  border-radius: 10px;
  background: var(--inset);
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

.banner p {
  flex: 1;
  padding: 8px 0;
  overflow-wrap: anywhere;
}

.banner-error .icon {
  color: var(--destructive);
}

.banner-success .icon {
  color: var(--success);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 32px 16px;
  text-align: center;
  text-wrap: balance;
}

.empty-state .button {
  margin-top: 8px;
}

.empty-state .tile {
  width: 52px;
  height: 52px;
  margin-bottom: 4px;
  border-radius: 14px;
  color: var(--accent-text);
}

.empty-state h2 {
  font-size: 18px;
  font-weight: 600;
  line-height: 24px;
}

.context-dot {
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
}

.context-select {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  max-width: 150px;
  height: var(--small-control-height);
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 24px;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
}

/* The native control covers the pill, so that each platform shows its own picker. */
.context-select select {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background: var(--canvas);
  font-size: var(--field-font-size);
  opacity: 0;
}

.context-select:has(:focus-visible) {
  outline: 2px solid var(--accent-text);
}

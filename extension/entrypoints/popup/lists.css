.row {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 46px;
  border-bottom: 1px solid var(--border);
}

.row label,
.list-toolbar label {
  display: flex;
  flex: 1;
  align-items: center;
  align-self: stretch;
  gap: 10px;
  min-width: 0;
  cursor: pointer;
}

.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.card.row-text {
  flex: none;
}

.row-title,
.card-title {
  font-size: 14px;
  font-weight: 500;
  /* A right-to-left title keeps its direction, and lines up with the text under it. */
  text-align: left;
}

.card-title {
  font-size: 15px;
  font-weight: 600;
}

.item-card {
  display: flex;
  align-items: center;
  gap: 12px;
}

.card-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 12px 0 -4px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
  font-size: 13px;
}

.list-toolbar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--small-control-height);
  color: var(--text-tertiary);
  font-size: 13px;
}

.panel > .list-toolbar {
  margin: -6px 0 -10px;
}

.scroll-area > .section-heading {
  padding: 2px 0 4px;
}

.scroll-area > .later-section {
  padding-top: 20px;
}

.tab-list ul {
  position: relative;
}

.tab-list .row {
  position: absolute;
  width: 100%;
}

.tab-status {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: end;
  align-self: stretch;
  justify-content: center;
}

.favicon {
  width: 26px;
  height: 26px;
  border-radius: 8px;
  font-size: 11px;
  font-weight: 600;
}

.favicon[data-letter]::before {
  content: attr(data-letter);
}

.checkbox {
  display: grid;
  flex: none;
  place-items: center;
  width: 17px;
  height: 17px;
  margin-left: 1px;
  border: 1.5px solid var(--control-border);
  border-radius: 4px;
  appearance: none;
  cursor: inherit;
}

.checkbox:disabled {
  opacity: 0.35;
}

.checkbox:checked {
  border-color: var(--text-primary);
  background: var(--text-primary);
}

.checkbox:checked::before {
  width: 5px;
  height: 9px;
  margin-top: -2px;
  border: solid var(--canvas);
  border-width: 0 1.5px 1.5px 0;
  content: '';
  rotate: 45deg;
}

.switch {
  flex: none;
  width: 40px;
  height: 24px;
  padding: 1px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  appearance: none;
  background: var(--inset);
  cursor: inherit;
  transition: background 200ms;
}

.switch::before {
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: white;
  box-shadow: 0 1px 2px rgb(0 0 0 / 30%);
  content: '';
  transition: translate 200ms;
}

.switch:checked {
  border-color: var(--accent);
  background: var(--accent);
}

.switch:checked::before {
  translate: 16px;
}

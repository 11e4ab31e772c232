.import-page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 640px;
  margin: 0 auto;
  padding: 32px 16px 48px;
}

.import-steps {
  display: flex;
  flex-direction: column;
  gap: 24px;
}

.import-page h1 {
  margin-bottom: 8px;
  font-size: 28px;
  font-weight: 700;
  line-height: 34px;
}

.import-page .section-heading {
  margin-bottom: 4px;
}

.import-page .banner {
  gap: 10px;
  padding: 4px 14px;
}

.import-page .banner strong {
  display: block;
  color: var(--text-primary);
  font-weight: 600;
}

.import-page .empty-state .button {
  margin-top: 8px;
  padding: 0 24px;
}

.import-stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.drop-zone {
  border: 1px dashed var(--control-border);
  border-radius: 12px;
  background: var(--card);
  transition: background 200ms;
}

.drop-zone[data-dragging='true'] {
  border: 1px solid var(--accent-text);
  background: var(--highlight);
}

.card.import-card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: clamp(16px, 4vw, 24px);
}

.import-card h2 {
  font-size: 18px;
  font-weight: 600;
  line-height: 24px;
}

.file-summary {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 12px;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--border);
}

.file-name {
  font-size: 15px;
  font-weight: 600;
}

.import-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.import-progress {
  display: grid;
  gap: 10px;
  font-variant-numeric: tabular-nums;
}

progress {
  overflow: hidden;
  width: 100%;
  height: 6px;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--accent);
  transition: width 200ms;
}

progress::-moz-progress-bar {
  background: var(--accent);
}

.import-counts {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--canvas);
  font-size: 13px;
  text-align: center;
}

.import-counts li {
  padding: 14px 4px;
}

.import-counts li + li {
  border-left: 1px solid var(--border);
}

.import-counts strong {
  display: block;
  font-size: 24px;
  line-height: 30px;
}

.import-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.import-actions .button {
  flex: 1 1 200px;
}

.disclosure {
  border-bottom: 1px solid var(--border);
}

.disclosure summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 8px 0;
  list-style: none;
  cursor: pointer;
}

.disclosure summary::-webkit-details-marker {
  display: none;
}

.disclosure summary > .icon {
  color: var(--text-tertiary);
  transition: rotate 200ms;
}

.disclosure[open] summary > .icon {
  rotate: 180deg;
}

.disclosure-label {
  flex: 1;
}

.export-guide .disclosure-label {
  font-size: 15px;
  font-weight: 500;
}

.export-guide p {
  padding: 0 28px 14px 48px;
}

.skip-row ul {
  padding-bottom: 12px;
  font-size: 13px;
}

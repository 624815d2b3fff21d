/* Buttons, links, form fields and filters. */
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button,
.back-link {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--touch-target);
  font: 600 0.9375rem var(--font-body);
  text-decoration: none;
}

.back-link {
  gap: 2px;
  margin-inline-start: -6px;
  color: var(--accent);
}

.button {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: none;
  color: var(--text);
  cursor: pointer;
}

.button:hover {
  background: var(--surface-raised);
}

.button:is(.primary, .danger) {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.button.danger {
  background: var(--danger);
}

.button:is(.primary, .danger):hover {
  opacity: 0.9;
}

.button.button:active {
  opacity: 0.7;
}

.button.quiet {
  padding: 0 12px;
  border: 0;
  color: var(--text-muted);
}

.button.destructive {
  color: var(--danger);
}

.button.destructive,
.button[rel='next'] {
  margin-inline-start: auto;
}

.button:disabled {
  opacity: 0.3;
  pointer-events: none;
}

.icon-button {
  flex: none;
  scroll-margin-top: 45vh;
}

.row-link {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
  padding: 12px 16px;
  color: inherit;
  font-size: 0.9375rem;
  text-decoration: none;
  outline-offset: -3px;
}

.row-link .metadata {
  margin-bottom: 4px;
}

.row-link time {
  font-size: 0.8125rem;
}

.row-link .metadata time {
  margin-inline-start: auto;
}

.rows > li:has(.row-link:hover) {
  background: var(--surface-raised);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field > :is(label, h2) {
  color: var(--text-muted);
  font: 600 0.875rem/1.5 var(--font-body);
}

.field :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
}

/* The browser's own arrow ignores the padding, so two gradients draw one. */
.field select {
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, var(--text-subtle) 50%) right 21px center / 5px 5px
      no-repeat,
    linear-gradient(-45deg, transparent 50%, var(--text-subtle) 50%) right 16px center / 5px 5px
      no-repeat,
    var(--surface);
}

.field textarea {
  font: 0.875rem/1.6 var(--font-code);
  font-variant-ligatures: none;
  resize: vertical;
}

.field [aria-invalid] {
  outline-color: var(--danger);
  border-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

.filters {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.filter-options a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 34px;
  padding: 0 12px;
  border-radius: var(--radius-tile);
  color: var(--text-muted);
  font-size: 0.875rem;
  text-decoration: none;
  white-space: nowrap;
}

.filter-options a:hover {
  background: var(--surface-raised);
}

.filter-options a[aria-current] {
  background: var(--accent-container);
  color: var(--accent);
  font-weight: 600;
}

.count {
  font-variant-numeric: tabular-nums;
}

@media (pointer: coarse), (width < 800px) {
  .filter-options a {
    min-height: var(--touch-target);
  }
}

@media (width < 800px) {
  .filters {
    gap: 8px;
  }

  .filters .label {
    margin-bottom: 0;
  }

  .filter-options {
    display: flex;
    gap: 8px;
    overflow-x: auto;
    margin-inline: -16px;
    padding: 4px 16px;
    scrollbar-width: none;
  }

  .filter-options a {
    flex: none;
    border: 1px solid var(--border);
  }

  /* Safari zooms into a field with smaller text. */
  .field textarea {
    font-size: 1rem;
  }
}

/* Text, badges, notices and rendered Markdown. */
h1,
.article-title {
  font: 800 1.75rem/1.2 var(--font-body);
  letter-spacing: -0.5px;
}

h2 {
  font: 600 1.25rem/1.4 var(--font-body);
}

strong,
th {
  font-weight: 600;
}

code,
pre {
  font: 0.875em/1.6 var(--font-code);
  font-variant-ligatures: none;
}

pre,
.plain-text {
  white-space: pre-wrap;
}

.lead {
  margin-top: 6px;
  color: var(--text-muted);
}

.subtle,
.metadata {
  color: var(--text-subtle);
  font-size: 0.875rem;
  font-weight: 400;
}

.label {
  margin-bottom: 8px;
  color: var(--text-subtle);
  font-size: 0.6875rem;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.single-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.source {
  max-height: 16rem;
  overflow-y: auto;
}

.metadata {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}

.badge {
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--surface-raised);
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--radius-control);
  font-size: 0.875rem;
  line-height: 20px;
}

.icon-tile {
  padding: 16px;
  border-radius: 16px;
  line-height: 0;
}

.icon-tile .icon {
  width: 32px;
  height: 32px;
}

.icon-tile,
.badge.accent {
  background: var(--accent-container);
  color: var(--accent);
}

:is(.badge, .notice).success {
  background: var(--success-container);
  color: var(--success);
}

:is(.badge, .notice).warning {
  background: var(--warning-container);
  color: var(--warning);
}

.badge.danger {
  background: var(--danger-container);
  color: var(--danger);
}

.question {
  border-color: transparent;
  background: var(--accent-container);
}

.attachment {
  align-self: start;
}

.attachment img {
  display: block;
  max-width: 100%;
  max-height: 420px;
  border-radius: var(--radius-tile);
}

.prose {
  overflow-x: auto;
}

.prose > * + * {
  margin-top: 12px;
}

.prose :is(h1, h2, h3, h4) {
  font: 600 1.125rem/1.4 var(--font-body);
  letter-spacing: 0;
}

.prose > * + :is(h1, h2, h3, h4) {
  margin-top: 20px;
}

.prose :is(ul, ol) {
  padding-inline-start: 28px;
}

.prose li + li {
  margin-top: 6px;
}

.prose a,
.prose li::marker {
  color: var(--accent);
}

.prose blockquote {
  padding-inline-start: 12px;
  border-inline-start: 3px solid var(--border);
  color: var(--text-muted);
}

.prose pre {
  padding: 12px;
  border-radius: var(--radius-tile);
  background: var(--surface-raised);
  font-size: 1rem;
}

.prose table {
  border-collapse: collapse;
  font-size: 0.875rem;
  overflow-wrap: normal;
}

.prose :is(th, td) {
  padding: 8px 12px;
  border: 1px solid var(--border);
  text-align: start;
}

math {
  font-family: 'STIX Two Math', 'Cambria Math', 'Noto Sans Math', math;
  font-size: 1.1em;
}

math[display='block'] {
  width: max-content;
  margin: 8px 0;
}

#preview-body:empty::before {
  content: 'The article appears here as you type.';
  color: var(--text-subtle);
}

.article-title:empty {
  display: none;
}

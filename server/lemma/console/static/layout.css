/* The page frame, and the containers that arrange its content. */
* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 var(--font-body);
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 32px;
  min-height: 60px;
  padding: 0 max(16px, 50% - 544px);
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.brand,
.account {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 56px;
}

.brand {
  font-weight: 800;
}

.account {
  margin-inline: auto -12px;
}

.site-header nav {
  display: flex;
  align-self: stretch;
  gap: 24px;
}

.site-header nav a {
  display: flex;
  align-items: center;
  min-height: var(--touch-target);
  color: var(--text-muted);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.site-header nav a:is(:hover, [aria-current]) {
  color: var(--text);
}

.site-header nav a[aria-current] {
  box-shadow: inset 0 -2px var(--accent);
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  gap: 24px;
  max-width: 1120px;
  margin: auto;
  padding: 32px 16px 48px;
}

main.medium {
  max-width: 752px;
}

main.narrow {
  max-width: 432px;
  padding-top: min(12vh, 96px);
}

.page-header,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.page-header {
  justify-content: space-between;
  gap: 12px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 32px;
}

.columns.with-sidebar {
  grid-template-columns: 232px minmax(0, 1fr);
}

.panel {
  border: 1px solid var(--border);
  border-radius: var(--radius-panel);
  background: var(--surface);
}

.padded {
  padding: 16px;
}

.rows {
  overflow: hidden;
  padding: 0;
  list-style: none;
}

.rows > li + li {
  border-top: 1px solid var(--border);
}

.article-row {
  display: flex;
  align-items: center;
  padding-inline-end: 8px;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 64px 24px;
  text-align: center;
}

.empty-state p {
  max-width: 28rem;
}

@media (width < 800px) {
  .site-header {
    column-gap: 8px;
  }

  .site-header nav {
    order: 1;
    width: 100%;
  }

  .account span {
    display: none;
  }

  main {
    gap: 16px;
    padding-top: 20px;
  }

  .columns,
  .columns.with-sidebar {
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
  }
}

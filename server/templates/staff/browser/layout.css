* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:root {
  --gutter: max(16px, 50vw - 36rem);
  --padding: clamp(16px, 2vw, 24px);
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  padding: 24px var(--gutter) 48px;
}
h1 {
  font-size: min(1.75rem, 12vw);
  font-weight: 800;
  line-height: 1.2;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
h3 {
  font-size: 1rem;
}
ul {
  padding: 0;
  list-style: none;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
[id] {
  scroll-margin-top: 16px;
}
.stack,
.columns,
.card,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px var(--gutter);
  border-bottom: 1px solid var(--border);
  background: var(--card);
}
.brand {
  display: flex;
  flex: 1 1 11rem;
  align-items: center;
  gap: 12px;
  line-height: 1.3;
}
.brand svg {
  display: block;
  width: 32px;
  color: var(--primary);
}
.site-header nav {
  display: flex;
  flex-wrap: wrap;
  flex-basis: 100%;
  order: 1;
  gap: 4px;
}
.site-header nav a {
  display: grid;
  flex: 1 0 max(30%, 5.5rem);
  place-items: center;
  min-height: 44px;
  border-radius: 12px;
  color: var(--textSecondary);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}
.site-header nav a:hover,
.site-header nav [aria-current='page'] {
  background: var(--tint);
  color: var(--primary);
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 24px;
  margin-bottom: 8px;
}
.page-header > div {
  flex: 1000 1 20rem;
}
.page-header > .filters {
  flex: 1 1 24rem;
}
.page-header > div p {
  margin-top: 4px;
  color: var(--textSecondary);
}
.page-header nav {
  margin-inline: -12px;
}
@media (min-width: 60rem) {
  .site-header nav {
    flex-basis: auto;
    order: 0;
  }
  .site-header nav a {
    flex: none;
    padding: 0 16px;
  }
  .columns {
    grid-template-columns: minmax(0, var(--left, 1fr)) minmax(0, var(--right, 1fr));
  }
  .columns.left {
    --left: 1.5fr;
  }
  .columns.right {
    --right: 1.2fr;
  }
}

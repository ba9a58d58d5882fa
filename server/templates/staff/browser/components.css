.primary {
  --tone: var(--primary);
}
.success {
  --tone: var(--success);
}
.warning {
  --tone: var(--warning);
}
.error {
  --tone: var(--error);
}
.neutral {
  --tone: var(--textSecondary);
}
.card,
.banner,
.figures div {
  padding: var(--padding);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.card {
  gap: 12px;
  container-type: inline-size;
}
.card header,
.actions,
.row-trailing {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.card header > :is(.button, .actions),
.question header h3 + * {
  margin-left: auto;
}
.card header > .button {
  min-height: 44px;
  padding-block: 8px;
  font-size: 0.875rem;
}
.banner {
  padding-block: 12px;
  border-left: 4px solid var(--tone);
}
.note,
.banner p,
dt,
thead {
  color: var(--textSecondary);
  font-size: 0.875rem;
}
.typed {
  flex-basis: 100%;
  font-size: 0.875rem;
  white-space: pre-line;
}
.empty {
  padding: 24px 16px;
  border-radius: 12px;
  background: var(--background);
  color: var(--textSecondary);
  text-align: center;
}
.badge {
  padding: 3px 8px;
  border-radius: 8px;
  background: color-mix(in srgb, var(--tone) 11%, var(--card));
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 700;
}
.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  min-height: 44px;
  padding-block: 12px;
}
.list > li + li,
.lines li + li,
details + details,
.list + details,
tbody tr,
.question {
  border-top: 1px solid var(--border);
}
.row-text {
  flex: 1 1 12rem;
  min-width: 0;
}
.row strong,
.row-link {
  font-weight: 600;
}
.row-link {
  text-decoration: none;
}
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}
.row-link:hover {
  text-decoration: underline;
}
.row-trailing .button {
  position: relative;
  margin-right: -12px;
}
.date-tile {
  display: grid;
  flex: none;
  align-self: start;
  width: 3rem;
  padding: 6px 0;
  border-radius: 12px;
  background: var(--tint);
  color: var(--primary);
  font-size: 0.75rem;
  line-height: 1.2;
  text-align: center;
}
.date-tile b {
  font-size: 1.25rem;
}
@container (16rem <= width <= 26rem) {
  .date-tile ~ .row-trailing {
    margin-left: calc(3rem + 12px);
  }
}
.lines li {
  padding-block: 8px;
  font-size: 0.875rem;
}
summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-block: 8px;
  font-size: 0.875rem;
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::before {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  border: solid var(--textSecondary);
  border-width: 0 2px 2px 0;
  rotate: -45deg;
}
[open] > summary::before {
  rotate: 45deg;
}
summary .badge {
  flex: none;
  margin-left: auto;
}
details .lines {
  padding-left: 20px;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 8px 0 8px 4px;
  text-align: right;
}
th:first-child {
  padding-left: 0;
  text-align: left;
}
dialog {
  width: min(26rem, 100vw - 32px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  color: inherit;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
dialog .button {
  flex: 1 1 auto;
}

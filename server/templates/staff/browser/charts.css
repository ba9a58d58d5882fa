.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.figures div {
  flex: 1 1 8rem;
  padding-block: 16px;
}
.card .figures div {
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--background);
}
dd {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.3;
}
.question {
  display: grid;
  gap: 8px;
  padding-top: 12px;
}
.figures + .question {
  border: 0;
}
.bar {
  display: flex;
  overflow: hidden;
  border-radius: 4px;
  background: var(--tint);
}
.bar::before {
  content: '';
  flex-basis: calc(var(--fraction) * 100%);
  border-radius: inherit;
  background: var(--primary);
  print-color-adjust: exact;
  forced-color-adjust: none;
}
.bar-value {
  font-variant-numeric: tabular-nums;
}
.chart-rows {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1.6fr) auto;
  column-gap: 12px;
  font-size: 0.875rem;
}
.chart-rows li {
  position: relative;
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
  padding-block: 4px;
}
.chart-rows:has(a) li {
  min-height: 44px;
}
.chart-rows .bar {
  height: 12px;
}
.chart-rows b {
  display: inline-block;
  min-width: 2ch;
  margin-right: 8px;
  text-align: right;
}
@container (max-width: 36rem) {
  .chart-rows:has(a) li {
    row-gap: 4px;
    padding-block: 8px;
  }
  .chart-rows:has(a) li > :first-child {
    grid-column: 1 / 3;
  }
  .chart-rows:has(a) .bar {
    grid-area: 2 / 1 / auto / -1;
  }
}
.chart-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5.5rem, 1fr));
  gap: 16px 4px;
  text-align: center;
}
.chart-columns li {
  display: flex;
  flex-direction: column-reverse;
  align-items: center;
  gap: 4px;
  font-size: 0.875rem;
}
.chart-columns .bar {
  flex-direction: column-reverse;
  width: 40px;
  height: 120px;
  border-radius: 8px;
}
.chart-columns .note {
  display: block;
  font-size: 0.75rem;
}
@container (max-width: 14rem) {
  .chart-rows li {
    display: block;
  }
}

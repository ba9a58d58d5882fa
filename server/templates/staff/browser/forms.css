.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.field label,
.field-error {
  font-size: 0.875rem;
  font-weight: 700;
}
.field-error {
  color: var(--error);
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 50px;
  padding: 12px;
  border: 1px solid var(--controlBorder);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
  resize: vertical;
}
.field select {
  padding-right: 36px;
  appearance: none;
  background: conic-gradient(from -45deg at bottom, var(--textSecondary) 90deg, transparent 0) right 14px
    center / 12px 6px no-repeat var(--card);
}
.field [aria-invalid] {
  border-color: var(--error);
}
.field [type='file'] {
  padding: 16px;
  border-style: dashed;
  background: var(--background);
  font-size: 0.875rem;
  cursor: pointer;
}
::placeholder {
  color: var(--textSecondary);
}
::file-selector-button {
  margin-right: 12px;
  padding: 8px 12px;
  border: 1px solid var(--controlBorder);
  border-radius: 8px;
  background: var(--card);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
.checkbox {
  display: flex;
  gap: 12px;
  min-height: 44px;
  padding-block: 8px;
  font-weight: 600;
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primary);
}
.checkbox .note {
  display: block;
  font-weight: 400;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--onPrimary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--tint);
  color: var(--primary);
}
.button.text {
  min-height: 44px;
  padding: 8px 12px;
  background: none;
  color: var(--primary);
  font-size: 0.875rem;
}
.button.destructive {
  color: var(--error);
}
.button:hover {
  text-decoration: underline;
}
.button:active,
summary:active,
nav a:active,
li:has(> .row-link:active, > * > .row-link:active) {
  opacity: 0.7;
}
.button[aria-busy]::before {
  content: '';
  width: 12px;
  height: 12px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}
@media (prefers-reduced-motion: no-preference) {
  .button[aria-busy]::before {
    animation: rotation 1s linear infinite;
  }
}
@keyframes rotation {
  to {
    rotate: 1turn;
  }
}
.filters,
.file-row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.filters .field {
  flex: 1 1 10rem;
  min-width: 0;
}
.filters .field:first-child {
  flex: 3 1 13rem;
}
.file-row {
  gap: 4px 16px;
  padding-block: 12px;
}
.file-row > * {
  flex: 1 1 15rem;
  min-width: 0;
}
.file-row a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  font-weight: 600;
}
.progress {
  display: grid;
  gap: 8px;
}
progress {
  width: 100%;
  height: 24px;
  accent-color: var(--primary);
}

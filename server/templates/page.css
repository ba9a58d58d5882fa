* {
  box-sizing: border-box;
}
body {
  margin: 0;
  padding: 48px 16px 24px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
footer {
  max-width: 26rem;
  margin: 0 auto;
}
main {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
footer {
  padding: 16px;
  text-align: center;
}
footer,
.note {
  color: var(--textSecondary);
  font-size: 0.875rem;
}
h1 {
  margin: 4px 0 12px;
  font-size: min(1.75rem, 9.5vw);
  font-weight: 800;
  line-height: 1.2;
}
h2 {
  margin: 24px 0 4px;
  font-size: 1.125rem;
  line-height: 1.3;
}
h2 + p {
  margin-top: 0;
}
.provider {
  margin: 0;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
}
label {
  display: block;
  margin: 16px 0 8px;
  font-size: 0.875rem;
  font-weight: 700;
}
.field,
.button {
  width: 100%;
  min-height: 50px;
  padding: 12px 16px;
  border-radius: 12px;
  font: inherit;
}
.field {
  border: 1px solid var(--controlBorder);
  background: var(--card);
  color: inherit;
}
.field + p {
  margin: 8px 0 0;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  margin: 4px 0 0;
  font-weight: 400;
}
.checkbox input {
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--primary);
}
.button {
  display: block;
  margin-top: 12px;
  border: 0;
  background: var(--primary);
  color: var(--onPrimary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--tint);
  color: var(--primary);
}
.button:active {
  opacity: 0.7;
}
.links {
  margin-top: 12px;
}
.links a {
  display: block;
  padding: 10px 0;
  color: var(--primary);
  font-weight: 700;
  text-align: center;
}
.error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 700;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

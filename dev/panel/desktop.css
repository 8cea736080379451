.desktop {
  --accent: #40e0d0;
  --border: #2b3137;
  --secondary: #b4bbc3;
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: #394049;
  color: #f9fafb;
  color-scheme: dark;
  font: 15px 'AtkinsonHyperlegible-Regular';
}

.phone {
  flex: none;
  border: 10px solid #050607;
  border-radius: 32px;
  box-shadow: 0 24px 60px #0007;
}

.panel {
  flex: none;
  width: 300px;
  padding: 16px 20px;
  border-radius: 16px;
  background: #1a1f23;

  header,
  label,
  li {
    display: flex;
    gap: 12px;
    align-items: center;
    justify-content: space-between;
  }

  h1 {
    margin: 0;
    color: var(--accent);
    font: 22px 'Comfortaa-Bold';
  }

  h2 {
    margin: 0 0 6px;
    color: var(--secondary);
    font: 13px 'Comfortaa-Bold';
  }

  section {
    margin-top: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--border);
  }

  label {
    height: 30px;
    cursor: pointer;
  }

  button,
  select {
    padding: 9px 10px;
    border: 1px solid #414950;
    border-radius: 99px;
    background: #101214;
    color: inherit;
    font: 13px 'Comfortaa-Bold';
    cursor: pointer;
  }

  button:hover {
    border-color: var(--accent);
  }

  button:active {
    background: var(--accent);
    color: #062a27;
  }

  input {
    margin: 0;
    accent-color: var(--accent);
    cursor: inherit;
  }

  input[type='range'] {
    flex: 1;
  }

  input[role='switch'] {
    width: 38px;
    height: 22px;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle at 11px, var(--secondary) 7.5px, #414950 8.5px);
  }

  input[role='switch']:checked {
    background: radial-gradient(circle at 27px, #062a27 7.5px, var(--accent) 8.5px);
  }

  ol {
    height: 88px;
    margin: 8px 0 0;
    padding: 0;
    line-height: 22px;
  }

  li:not(.hint) {
    animation: highlight 2s;
  }

  time,
  .hint {
    color: var(--secondary);
  }

  .figure {
    width: 36px;
    text-align: right;
  }

  .buttons {
    display: flex;
    gap: 8px;
    margin-top: 8px;
  }

  .buttons > * {
    flex: 1;
  }

  .indicators {
    display: flex;
    justify-content: space-between;
    color: var(--secondary);
    font-size: 14px;
  }

  [data-active]::before {
    display: inline-block;
    width: 10px;
    height: 10px;
    margin-right: 6px;
    border-radius: 50%;
    background: #414950;
    content: '';
  }

  [data-active='true']::before {
    background: var(--accent);
  }
}

@keyframes highlight {
  from {
    color: var(--accent);
  }
}

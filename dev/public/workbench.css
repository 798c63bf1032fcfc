.workbench {
  --ground: #dfe4de;
  --surface: #fff;
  --track: #f1f3ef;
  --text: #17201c;
  --muted: #4f5b55;
  --primary: #1f4d3f;
  --on-primary: #fff;
  --container: #d3e8dc;

  display: flex;
  flex: 1;
  gap: clamp(16px, 3vw, 40px);
  align-items: center;
  justify-content: center;
  min-width: 0;
  padding: 0 16px;
  background: var(--ground);
  color: var(--text);
  font:
    13px/1.35 Inter_400Regular,
    system-ui,
    sans-serif;

  @media (prefers-color-scheme: dark) {
    --ground: #121815;
    --surface: #1f2924;
    --track: #161d19;
    --text: #e7ede9;
    --muted: #a7b3ac;
    --primary: #8fd3b4;
    --on-primary: #06281c;
    --container: #23453a;
  }

  .bezel {
    /* A short screen has no notch, and so nearly square corners. */
    --screen-radius: clamp(12px, 100vh - 716px, 42px);

    position: relative;
    flex: none;
    padding: 10px;
    border-radius: calc(var(--screen-radius) + 10px);
    background: #0a0d0c;
    box-shadow:
      0 0 0 1.5px #4f5b55,
      0 24px 60px rgb(0 0 0 / 30%);
  }

  /* Covers the corners, where Chromium does not clip the blended status bar. */
  .bezel::after {
    content: "";
    position: absolute;
    inset: 0;
    border: 10px solid #0a0d0c;
    border-radius: inherit;
    pointer-events: none;
  }

  iframe {
    display: block;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 0;
    background: #f1f3ef;
    clip-path: inset(0 round var(--screen-radius));
  }

  aside {
    display: grid;
    gap: 8px;
    width: 620px;
    max-height: calc(100vh - 28px);
    overflow-y: auto;
  }

  header {
    display: flex;
    gap: 12px;
    align-items: center;
    margin-bottom: 4px;
  }

  img {
    width: 48px;
    border-radius: 11px;
  }

  h1,
  h2,
  p {
    margin: 0;
  }

  h1,
  h2 {
    font-family: Inter_600SemiBold, system-ui;
    font-weight: 400;
  }

  h1 {
    font-size: 20px;
  }

  h2 {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    margin-bottom: 2px;
    font-size: 14px;
  }

  p,
  h2 span,
  .label {
    color: var(--muted);
    font:
      13px/1.35 Inter_400Regular,
      system-ui;
    font-variant-numeric: tabular-nums;
  }

  section {
    display: grid;
    gap: 4px;
    padding: 10px 16px;
    border-radius: 8px;
    background: var(--surface);
  }

  .row {
    display: grid;
    grid-template-columns: 104px 1fr;
    align-items: center;
  }

  .choices {
    display: flex;
    flex-wrap: wrap;
    padding: 2px;
    border-radius: 8px;
    background: var(--track);
  }

  button,
  .actions label {
    flex: 1;
    padding: 3px 6px;
    border: 0;
    border-radius: 6px;
    background: none;
    color: inherit;
    font: inherit;
    text-align: center;
    white-space: nowrap;
    cursor: pointer;
  }

  button:hover {
    background: var(--container);
  }

  button[aria-pressed="true"] {
    background: var(--primary);
    color: var(--on-primary);
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 4px 0 0;
    padding: 0;
    border: 0;
  }

  .actions button,
  .actions label {
    padding: 7px 6px;
    background: var(--container);
    color: var(--primary);
    font-family: Inter_600SemiBold, system-ui;
  }

  .actions:disabled {
    opacity: 0.5;
  }

  .actions label:focus-within {
    outline: auto;
  }

  input[type="file"] {
    position: absolute;
    width: 1px;
    opacity: 0;
  }

  progress {
    width: 100%;
    height: 18px;
    accent-color: var(--primary);
  }
}

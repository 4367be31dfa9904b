/* Styles the page around the app, and the parts that a phone's operating system would draw. */
:root {
  color-scheme: light dark;
  --page: light-dark(#f5f7fa, #0f1115);
  --card: light-dark(#ffffff, #181a20);
  --fill: light-dark(#f1f5f9, #20232b);
  --line: light-dark(#e2e8f0, #2f3339);
  --text: light-dark(#0f172a, #f8fafc);
  --primary: light-dark(#1565c0, #7cc0ff);
  --on-primary: light-dark(#ffffff, #0b1b2e);
}

body {
  margin: 0;
  background: var(--page);
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
}

/* A phone keeps a covered screen's layout. Without one, FlashList measures every row as 0 high
   and renders them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Focusing a field in a sheet that is still sliding in would scroll the sheet's containers. */
#root [role='main'],
#root [role='dialog'] > div > div {
  overflow: clip !important;
}

/* The app draws its own focus border. */
#root input:not(.date-time-input) {
  outline: none;
}

.date-time-input {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  outline-color: var(--primary);
  background: var(--fill);
  color: var(--text);
  font:
    16px Inter_500Medium,
    system-ui,
    sans-serif;
}

.system-ui {
  box-sizing: border-box;
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
  padding: 4px 20px 20px;
  overflow: auto;
  color: var(--text);
  font:
    16px/1.5 system-ui,
    sans-serif;
}

dialog.system-ui {
  margin-top: auto;
  border: 0;
  border-radius: 20px 20px 0 0;
  background: var(--page);
}

.system-ui label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}

.system-ui pre {
  padding: 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
  font: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.system-ui button {
  width: 100%;
  min-height: 48px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
}

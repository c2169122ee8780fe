#sandbox-panel {
  display: none;
}

@media (min-width: 860px) {
  html {
    --panel: clamp(400px, 100vw - 480px, 760px);
    display: grid;
    place-content: center;
    background: light-dark(#e6e9ee, #08090b);
  }

  /* The transform makes the body the box that the app's fixed-position sheets fill. */
  html body {
    width: 375px;
    height: min(780px, 100vh - 48px);
    margin-right: calc(var(--panel) + 40px);
    border-radius: 24px;
    box-shadow:
      0 0 0 8px light-dark(#1c1e22, #3a3d44),
      0 24px 60px #0005;
    transform: translateZ(0);
  }
  #root,
  [role='dialog'] {
    border-radius: 24px;
    overflow: hidden;
  }

  #sandbox-panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 calc(100% + 40px);
    width: var(--panel);
    overflow-y: auto;
    color: light-dark(#333, #eee);
    font:
      14px/1.4 system-ui,
      sans-serif;

    h2,
    h3,
    p,
    pre {
      margin: 0 0 6px;
    }
    h3 {
      font-size: 15px;
    }
    p,
    output,
    summary {
      color: light-dark(#565b63, #b0b0b0);
    }
    pre {
      font: inherit;
      white-space: pre-wrap;
      overflow-wrap: anywhere;
    }
    summary {
      cursor: pointer;
    }
    section {
      break-inside: avoid;
      margin-bottom: 12px;
      padding: 14px 16px;
      border-radius: 12px;
      background: light-dark(#fff, #1e1e1e);
    }
    .sections {
      margin-top: 12px;
      columns: 340px;
      column-gap: 12px;
    }
    select + p,
    .row + p {
      margin-top: 8px;
    }
    .row {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 6px;
      margin: 4px 0;
    }
    button,
    select {
      max-width: 100%;
      padding: 5px 8px;
      border: 1px solid light-dark(#c4c9d1, #555);
      border-radius: 8px;
      background: light-dark(#f8f9fa, #2d2d2d);
      color: inherit;
      font: inherit;
      cursor: pointer;
    }
    button:active {
      opacity: 0.6;
    }
    .copy {
      min-width: 104px;
      font-weight: 600;
      font-variant-numeric: tabular-nums;
    }
  }
}

#widget-gallery,
#widget-configuration {
  position: fixed;
  z-index: 12;
  inset: 0;
}
#widget-configuration {
  display: flex;
}
#widget-gallery {
  padding: 16px;
  overflow: auto;
  background: linear-gradient(#5f7fa3, #a8877a);
  color: #fff;
  font:
    14px/1.2 system-ui,
    sans-serif;

  header,
  .sizes {
    display: flex;
    flex-wrap: wrap;
    gap: 16px;
  }
  header {
    align-items: center;
  }
  h2 {
    margin: 24px 0 8px;
    font-size: 15px;
  }
  figure {
    display: grid;
    grid-template: 100% / 100%;
    margin: 0;
    overflow: hidden;
    cursor: pointer;
  }
  figure * {
    box-sizing: border-box;
    min-width: 0;
  }
  .single-line {
    max-width: 100%;
    overflow-x: clip;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .multi-line {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    overflow: hidden;
    overflow-wrap: anywhere;
  }

  .android {
    font-synthesis: none;
  }
  .linear-layout {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-items: start;
    border: 0 solid;
  }
  .frame-layout,
  .z-stack {
    display: grid;
    grid-template: 100% / 100%;
    flex-shrink: 0;
  }
  .frame-layout > *,
  .z-stack > * {
    position: relative;
    grid-area: 1 / 1;
    align-self: stretch;
  }

  .live-activity,
  .ios[class*='system'] {
    border-radius: 22px;
  }
  .h-stack {
    display: flex;
    align-self: stretch;
  }
  .v-stack {
    display: flex;
    flex-direction: column;
    align-self: stretch;
  }
  .v-stack:has(> .spacer),
  .spacer {
    flex-grow: 1;
  }
  .z-stack > .v-stack {
    justify-content: center;
  }
  .h-stack:not(:has(> .spacer)) {
    justify-content: center;
  }
  .symbol {
    display: grid;
    place-items: center;
  }
  .circle {
    border-radius: 50%;
    background: currentColor;
  }
  .link {
    display: contents;
  }
  .rectangle {
    align-self: stretch;
    background: currentColor;
  }
  .accessory-background {
    border-radius: 50%;
    background: #fff3;
  }
  .progress-ring {
    border-radius: 50%;
    mask: radial-gradient(closest-side, transparent 84%, #000 87%);
  }
}

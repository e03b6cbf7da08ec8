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
  /* An Android border is painted under the children and takes no space. */
  .android > .linear-layout > .linear-layout {
    margin-left: -4px;
  }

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
  .z-stack {
    display: grid;
  }
  .z-stack > * {
    grid-area: 1 / 1;
    align-self: stretch;
    justify-content: center;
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
  .progress {
    align-self: stretch;
    border-radius: 2px;
    background: #8884;
  }
  .progress > div {
    height: 4px;
    border-radius: 2px;
    background: currentColor;
  }
}

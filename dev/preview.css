@font-face {
  font-family: Ionicons;
  src: url(/preview/Ionicons.ttf);
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url(/preview/roboto-400.woff2);
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url(/preview/roboto-500.woff2);
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url(/preview/roboto-700.woff2);
}

html {
  color-scheme: light dark;
  background: light-dark(#ebe8ef, #09090a);
}
html,
body {
  height: 100%;
  margin: 0;
  /* The sheet library sets overflow on these elements. */
  overflow: clip !important;
}
* {
  scrollbar-width: none;
}

/* The app and its sheets, which are portals in body, keep to a phone's width. */
#root,
body > div:has([aria-modal]) {
  position: fixed;
  inset: 0;
  display: flex;
  max-width: 430px;
  margin: auto;
  overflow: clip;
  transform: translateZ(0);
}
:is(#root, [aria-modal]) :is(input, textarea) {
  outline: none;
}

#dev-panel {
  position: fixed;
  z-index: 10000;
  top: 0;
  left: 50%;
  translate: -50%;
  font: 13px/1.4 Roboto, sans-serif;
}
#dev-panel summary {
  width: max-content;
  margin: auto;
  padding: 0 10px;
  border-radius: 0 0 8px 8px;
  background: #44444c;
  color: #fff;
  font-size: 10px;
  cursor: pointer;
}
#dev-panel section {
  box-sizing: border-box;
  width: 300px;
  max-height: 90vh;
  padding: 8px;
  overflow: auto;
  border-radius: 12px;
  background: Canvas;
  box-shadow: 0 4px 24px #0005;
}
#dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  border: 1px solid #8886;
  border-radius: 8px;
}
#dev-panel :is(p, label) {
  width: 100%;
  margin: 0;
}
@media (min-width: 1060px) {
  #dev-panel {
    translate: 225px;
  }
  #dev-panel summary {
    margin: 0;
    padding: 6px 12px;
    font-size: 13px;
  }
}

/* A phone gives these its system font, and a browser another. */
svg text,
[role='tab'] > [dir] {
  font-family: Roboto, sans-serif !important;
}

/* A phone applies `thumbColor` to a switch that is on, and react-native-web does not. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* A phone scrolls a list from a row that has a gesture, and a touch browser does not. */
#root [style*='touch-action: none'] {
  touch-action: pan-y !important;
}

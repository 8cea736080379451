/* A phone finds a bundled font by its file name, so each family is named after its file. */
@font-face {
  font-family: 'Comfortaa-Bold';
  src: url('../src/assets/fonts/Comfortaa-Bold.ttf');
}

@font-face {
  font-family: 'AtkinsonHyperlegible-Regular';
  src: url('../src/assets/fonts/AtkinsonHyperlegible-Regular.ttf');
}

@font-face {
  font-family: 'AtkinsonHyperlegible-Bold';
  src: url('../src/assets/fonts/AtkinsonHyperlegible-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #101214;
}

#root {
  display: flex;
}

/* A phone draws no scroll bar track, no tap highlight and no focus ring around a text field. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input:not([type]),
input[type='text'],
textarea {
  outline: none;
}

/* A phone draws an <Svg> once and then transforms the bitmap. A browser does so only when asked. */
[data-testid='map-drawing'] {
  will-change: transform;
}

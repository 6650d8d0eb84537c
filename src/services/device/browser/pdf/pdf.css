.pdf-pages {
  position: absolute;
  inset: 0;
  overflow: hidden auto;
  outline-offset: -2px;
}

.pdf-page {
  position: relative;
  display: grid;
  place-items: center;
  margin: 16px auto;
  background: #ffffff;
  box-shadow: 0 1px 6px rgb(15 23 42 / 0.2);
  color: #5b6b80;
  font-family: system-ui, sans-serif;
}

.pdf-page canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* Invisible text over the picture, for selection and screen readers. pdf.js sets and reads the variables. */
.pdf-text {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: clip;
  color: transparent;
  line-height: 1;
  forced-color-adjust: none;
  text-size-adjust: none;
}

.pdf-text[data-main-rotation='90'] {
  rotate: 90deg;
}

.pdf-text[data-main-rotation='180'] {
  rotate: 180deg;
}

.pdf-text[data-main-rotation='270'] {
  rotate: 270deg;
}

.pdf-text > * {
  position: absolute;
  white-space: pre;
  font-size: calc(var(--font-height, 0px) * var(--total-scale-factor) * var(--min-font-size));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
  transform-origin: top left;
}

.pdf-text ::selection {
  background: rgb(29 78 216 / 0.25);
  color: transparent;
}

.pdf-text br::selection {
  background: transparent;
}

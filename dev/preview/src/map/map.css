.drawn-map {
  position: absolute;
  inset: 0;
  overflow: clip;
  font-family: Inter_400Regular, sans-serif;
}

.drawn-map canvas {
  width: 100%;
  height: 100%;
  cursor: grab;
  touch-action: none;
}

.drawn-map .marker {
  position: absolute;
  transform: translate(-50%, -50%);
}

.drawn-map .marker.bottom {
  transform: translate(-50%, -100%);
}

.drawn-map button.marker {
  padding: 2px;
}

.drawn-map figure.marker {
  pointer-events: none;
}

.drawn-map .zoom {
  position: absolute;
  top: calc(50% - 44px);
  right: 12px;
  display: grid;
  border-radius: 12px;
  background: rgb(var(--card));
  color: rgb(var(--ink));
  box-shadow: 0 1px 4px #0003;
}

.drawn-map .zoom button {
  width: 44px;
  height: 44px;
  font-size: 22px;
}

.drawn-map small {
  position: absolute;
  bottom: 2px;
  left: 8px;
  color: rgb(var(--muted));
  font-size: 10px;
  pointer-events: none;
}

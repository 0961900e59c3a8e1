/* Handles that a thumb can find, drawn as small dots so that they hide little of the print. */
.ReactCrop.crop-area {
  --rc-drag-handle-size: 44px;
  --rc-drag-handle-mobile-size: 44px;
  align-self: center;
  max-width: calc(100% - 24px);
  max-height: 55vh;
  margin: 22px 12px;
}

.ReactCrop.crop-area .ReactCrop__drag-handle {
  border: 0;
  border-radius: 50%;
  background: radial-gradient(circle, white 8px, black 9px 10px, transparent 11px);
}

.ReactCrop.crop-area .ReactCrop__drag-handle:focus-visible {
  box-shadow:
    0 0 0 2px white,
    0 0 0 4px black;
}

.ReactCrop.crop-area .ReactCrop__crop-selection {
  animation: none !important;
}

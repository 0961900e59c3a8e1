import { ReactCrop } from 'react-image-crop';
import 'react-image-crop/dist/ReactCrop.css';
import type { CropAreaProps } from '@/ports/photos';

const SMALLEST_SIDE = 48;

/** Handles that a thumb can find, drawn as small dots so that they hide little of the print. */
const STYLE = `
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
`;

export function CropArea({ uri, area, onChange }: CropAreaProps) {
  return (
    <ReactCrop
      className="crop-area"
      crop={{ unit: '%', x: area.left, y: area.top, width: area.width, height: area.height }}
      onChange={(_, { x, y, width, height }) => onChange({ left: x, top: y, width, height })}
      minWidth={SMALLEST_SIDE}
      minHeight={SMALLEST_SIDE}
      keepSelection
    >
      <style>{STYLE}</style>
      <img src={uri} alt="Your prescription" />
    </ReactCrop>
  );
}

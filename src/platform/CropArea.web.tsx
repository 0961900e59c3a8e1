import { ReactCrop } from 'react-image-crop';
import 'react-image-crop/dist/ReactCrop.css';
import type { CropAreaProps } from '@/ports/photos';
import './cropArea.css';

const SMALLEST_SIDE = 48;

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
      <img src={uri} alt="Your prescription" />
    </ReactCrop>
  );
}

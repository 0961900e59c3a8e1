import { useMemo } from 'react';
import type { SvgPictureProps } from './SvgPicture';

export function SvgPicture({ svg, width, height }: SvgPictureProps) {
  const markup = useMemo(
    () => ({
      __html: svg.replace('<svg', '<svg style="display: block; width: 100%; height: 100%"'),
    }),
    [svg],
  );
  return <div aria-hidden style={{ width, height }} dangerouslySetInnerHTML={markup} />;
}

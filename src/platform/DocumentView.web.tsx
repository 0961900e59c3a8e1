import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { previewWidth } from '@/domain/paper';
import type { PreviewProps } from '@/ports/documents';
import { withAppFonts } from './appFonts.web';

export function DocumentView({ document, label, zoomed }: PreviewProps) {
  const [box, setBox] = useState<{ width: number; height: number }>();
  const page = useMemo(() => withAppFonts(document.html), [document]);
  const scale = zoomed || !box?.width ? 1 : Math.min(1, box.width / previewWidth(document.paper));
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      {box && (
        <iframe
          // A frame that is given a new page adds a step to the browser's Back button.
          key={document.html}
          title={label}
          sandbox="allow-same-origin"
          srcDoc={page}
          style={{
            position: 'absolute',
            border: 0,
            width: box.width / scale,
            height: box.height / scale,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}

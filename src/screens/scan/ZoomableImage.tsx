import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, Image, View } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { onKeys } from '@/ui/keys';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';

const CLOSEST = 8;
const ZOOM_STEP = 2;
const KEY_STEP = 60;

const within = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** Where the fingers are, and how far apart. */
function gripOf({ nativeEvent }: GestureResponderEvent) {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  return {
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  };
}

/** Pinch or use the buttons to zoom. Drag or use the arrow keys to move about. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const styles = useStyles();
  const [pane, setPane] = useState({ width: 0, height: 0 });
  const [{ zoom, x, y }, setView] = useState({ zoom: 1, x: 0, y: 0 });
  const grip = useRef({ x: 0, y: 0, spread: 0 });

  const move = (across: number, down: number, factor = 1) =>
    setView((view) => {
      const next = within(view.zoom * factor, 1, CLOSEST);
      const shift = (from: number, by: number, side: number) =>
        within((from * next) / view.zoom + by, (side * (1 - next)) / 2, (side * (next - 1)) / 2);
      return {
        zoom: next,
        x: shift(view.x, across, pane.width),
        y: shift(view.y, down, pane.height),
      };
    });

  function takeHold(event: GestureResponderEvent) {
    grip.current = gripOf(event);
  }

  function follow(event: GestureResponderEvent) {
    const [from, to] = [grip.current, gripOf(event)];
    grip.current = to;
    move(to.x - from.x, to.y - from.y, from.spread && to.spread ? to.spread / from.spread : 1);
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        tabIndex={0}
        {...onKeys({
          ArrowLeft: () => move(KEY_STEP, 0),
          ArrowRight: () => move(-KEY_STEP, 0),
          ArrowUp: () => move(0, KEY_STEP),
          ArrowDown: () => move(0, -KEY_STEP),
        })}
        onLayout={({ nativeEvent }) => setPane(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderStart={takeHold}
        onResponderEnd={takeHold}
        onResponderMove={follow}
        style={styles.pane}
      >
        <Image
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise shrink the photo to the pane, and zoom in on the blur.
          resizeMethod="none"
          style={{ flex: 1, transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] }}
        />
      </View>
      <Row justify="center" gap="lg" style={styles.controls}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          variant="soft"
          onPress={() => move(0, 0, 1 / ZOOM_STEP)}
        />
        <Text aria-live="polite" variant="bodyStrong">{`${Math.round(zoom * 100)}%`}</Text>
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          variant="soft"
          onPress={() => move(0, 0, ZOOM_STEP)}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  pane: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
    touchAction: 'none',
  },
  controls: { paddingBottom: spacing.md },
}));

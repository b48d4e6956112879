import { createContext, useCallback, useContext, useEffect, useMemo, useRef } from 'react';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import { Screen } from '../../components/Screen';
import { useCameraStage } from '../../context/cameraStage';

const WindowContext = createContext(null);

/** The props that make a view this screen's window onto the camera. */
export const useWindowProps = () => useContext(WindowContext);

/** A see-through screen that keeps the camera behind its CameraWindow as it lays out and scrolls. */
export function CameraScreen(props) {
  const { rootRef, scroll, state } = useCameraStage();
  const opening = useRef(null);
  const scroller = useRef(null);

  const place = useCallback(() => {
    const { x, y, width, height } = opening.current?.getBoundingClientRect() ?? {};
    // A tab that is not in front has no size, and a camera with no size stops.
    if (!width) return;
    const [root, port, content] = [
      rootRef.current,
      scroller.current,
      scroller.current.getInnerViewRef(),
    ].map((view) => view.getBoundingClientRect());
    const top = port.y - root.y + (y - content.y);
    state.setState({ frame: { left: x - root.x, top, width, height } });
  }, [rootRef, state]);

  useEffect(() => () => scroll.set(0), [scroll]);
  useEffect(place);
  const onScroll = useAnimatedScrollHandler((event) => scroll.set(event.contentOffset.y));
  const windowProps = useMemo(() => ({ ref: opening, onLayout: place }), [place]);

  return (
    <WindowContext value={windowProps}>
      <Screen
        ref={scroller}
        seeThrough
        wide
        onScroll={onScroll}
        onLayout={place}
        onContentSizeChange={place}
        {...props}
      />
    </WindowContext>
  );
}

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

  const place = useCallback(() => {
    rootRef.current?.measureInWindow((rootX, rootY) =>
      opening.current?.measureInWindow((x, y, width, height) => {
        // A tab that is not in front has no size, and a camera with no size stops.
        if (!width) return;
        const top = y - rootY + scroll.get();
        state.setState({ frame: { left: x - rootX, top, width, height } });
      }),
    );
  }, [rootRef, scroll, state]);

  useEffect(() => () => scroll.set(0), [scroll]);
  const onScroll = useAnimatedScrollHandler((event) => scroll.set(event.contentOffset.y));
  const windowProps = useMemo(() => ({ ref: opening, onLayout: place }), [place]);

  return (
    <WindowContext value={windowProps}>
      <Screen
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

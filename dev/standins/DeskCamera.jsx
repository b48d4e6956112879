import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { CLIP_LONG_SIDE, CLIP_SHORT_SIDE } from '../../constants/limits';
import { useViewport } from '../../context/viewport';
import { drawDesk } from './deskScene';

/** A camera that sees a drawn desk. It draws once for each still, and so needs no timer. */
export function DeskCamera({ ref, facing, onCameraReady, style }) {
  const canvas = useRef(null);
  const { landscape } = useViewport();
  const reportReady = useEffectEvent(onCameraReady);

  useImperativeHandle(ref, () => ({
    async takePictureAsync({ quality }) {
      drawDesk(canvas.current, Date.now(), facing);
      return { uri: canvas.current.toDataURL('image/jpeg', quality) };
    },
  }));
  useEffect(() => drawDesk(canvas.current, Date.now(), facing), [facing, landscape]);
  useEffect(() => {
    reportReady();
  }, []);

  return (
    <View style={style}>
      <canvas
        ref={canvas}
        width={landscape ? CLIP_LONG_SIDE : CLIP_SHORT_SIDE}
        height={landscape ? CLIP_SHORT_SIDE : CLIP_LONG_SIDE}
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}

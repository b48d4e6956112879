/**
 * Draws a frame in plain RGB for the ffmpeg-backed encoder, taking the nearest pixel. It has no
 * font, so a label's text is a white bar about as long as the words would be.
 */
export function drawPixels(still, { width, height, picture, labels = [] }) {
  const rgb = Buffer.alloc(width * height * 3);

  function paint(area, channelAt) {
    const [left, top] = [area.x, area.y].map((edge) => Math.max(0, Math.round(edge)));
    const right = Math.min(width, area.x + area.width);
    const bottom = Math.min(height, area.y + area.height);
    for (let y = top; y < bottom; y += 1) {
      for (let x = left; x < right; x += 1) {
        const at = (y * width + x) * 3;
        for (let c = 0; c < 3; c += 1) rgb[at + c] = channelAt(rgb[at + c], x, y, c);
      }
    }
  }

  const [scaleX, scaleY] = [still.width / picture.width, still.height / picture.height];
  paint(picture, (old, x, y, c) => {
    const column = ((x + 0.5 - picture.x) * scaleX) | 0;
    const row = ((y + 0.5 - picture.y) * scaleY) | 0;
    return still.rgb[(row * still.width + column) * 3 + c];
  });

  for (const label of labels) {
    const { x, y, padding, fontSize } = label;
    const length = Math.min(label.text.length * fontSize * 0.55, label.maxWidth - 2 * padding);
    const bar = { x: x + padding, y: y + label.height / 2 - fontSize / 4, height: fontSize / 2 };
    paint({ ...label, width: length + 2 * padding }, (old) => old * (1 - label.plateOpacity));
    paint({ ...bar, width: length }, () => 255);
  }
  return rgb;
}

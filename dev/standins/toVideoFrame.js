const LIMITED_RANGE_BT709 = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
};

/**
 * A canvas as a frame in the colours of the phones' clips. Given the canvas itself, Chromium would
 * encode the full range, which is not what the MP4 declares. The weights are in 65,536ths.
 */
export function toVideoFrame(context, timing) {
  const { width, height } = context.canvas;
  const rgba = context.getImageData(0, 0, width, height).data;
  const pixels = width * height;
  const planes = new Uint8Array(pixels * 1.5);

  for (let pixel = 0, at = 0; pixel < pixels; pixel += 1, at += 4) {
    planes[pixel] =
      (11966 * rgba[at] + 40254 * rgba[at + 1] + 4064 * rgba[at + 2] + 0x108000) >> 16;
  }
  // Each block of 2 × 2 pixels takes its colour from the first of them.
  for (let y = 0, u = pixels, v = pixels + (pixels >> 2); y < height; y += 2) {
    for (let at = y * width * 4, end = at + width * 4; at < end; at += 8) {
      planes[u++] =
        (-6596 * rgba[at] - 22188 * rgba[at + 1] + 28784 * rgba[at + 2] + 0x808000) >> 16;
      planes[v++] =
        (28784 * rgba[at] - 26145 * rgba[at + 1] - 2639 * rgba[at + 2] + 0x808000) >> 16;
    }
  }

  return new VideoFrame(planes, {
    ...timing,
    format: 'I420',
    codedWidth: width,
    codedHeight: height,
    colorSpace: LIMITED_RANGE_BT709,
    transfer: [planes.buffer],
  });
}

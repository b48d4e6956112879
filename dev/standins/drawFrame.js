import { splitGraphemes } from 'unicode-segmenter/grapheme';

function cutToFit(context, text, room) {
  const fits = (candidate) => context.measureText(candidate).width <= room;
  if (fits(text)) return text;
  const characters = [...splitGraphemes(text)];
  while (characters.length > 0 && !fits(`${characters.join('')}…`)) characters.pop();
  return `${characters.join('').trimEnd()}…`;
}

function drawLabel(context, label) {
  const { x, y, height, padding } = label;
  // A canvas cannot ask for tabular digits, but these faces have no others.
  context.font = `${label.bold ? 'bold' : 'normal'} ${label.fontSize}px Helvetica, Arial, sans-serif`;
  const text = cutToFit(context, label.text, label.maxWidth - 2 * padding);

  context.fillStyle = `rgba(0, 0, 0, ${label.plateOpacity})`;
  context.beginPath();
  context.roundRect(x, y, context.measureText(text).width + 2 * padding, height, label.radius);
  context.fill();

  const capitalHeight = context.measureText('H').actualBoundingBoxAscent;
  context.fillStyle = 'white';
  context.fillText(text, x + padding, y + (height + capitalHeight) / 2);
}

/** Draws a still and its labels as the phones' encoders do. `width` and `height` are upright. */
export function drawFrame(context, still, { width, height, quarterTurn, picture, labels = [] }) {
  if (quarterTurn) context.setTransform(0, -1, 1, 0, 0, width);
  context.fillStyle = 'black';
  context.fillRect(0, 0, width, height);
  context.drawImage(still, picture.x, picture.y, picture.width, picture.height);
  for (const label of labels) drawLabel(context, label);
}

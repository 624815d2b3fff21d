import type { PercentCrop } from 'react-image-crop';

import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX, type LocalPhoto } from '../../../src/services';

function createContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`no 2d context for a canvas of ${width}x${height}`);
  }
  return context;
}

export function rotateClockwise(image: ImageBitmap): ImageBitmap {
  const context = createContext(image.height, image.width);
  context.translate(image.height, 0);
  context.rotate(Math.PI / 2);
  context.drawImage(image, 0, 0);
  return context.canvas.transferToImageBitmap();
}

/** Crops, downscales and encodes as JPEG, with transparency on white. */
export async function exportPhoto(image: ImageBitmap, crop: PercentCrop): Promise<LocalPhoto> {
  const left = (image.width * crop.x) / 100;
  const top = (image.height * crop.y) / 100;
  const cropWidth = (image.width * crop.width) / 100;
  const cropHeight = (image.height * crop.height) / 100;
  const scale = Math.min(1, PHOTO_MAX_EDGE_PX / Math.max(cropWidth, cropHeight));
  const width = Math.max(1, Math.round(cropWidth * scale));
  const height = Math.max(1, Math.round(cropHeight * scale));

  const context = createContext(width, height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, left, top, cropWidth, cropHeight, 0, 0, width, height);
  const mimeType = 'image/jpeg';
  const blob = await context.canvas.convertToBlob({ type: mimeType, quality: PHOTO_JPEG_QUALITY });
  const name = `${crypto.randomUUID()}.jpeg`;
  return { uri: URL.createObjectURL(blob), name, mimeType, width, height };
}

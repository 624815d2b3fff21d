export { GeneratedImage } from './GeneratedImage';
export { useShareImage } from './imageActions';
export { ImagesUnavailableNotice } from './ImagesUnavailableNotice';
export { ImageViewerFooter } from './ImageViewerFooter';
export { ZoomableImage } from './ZoomableImage';

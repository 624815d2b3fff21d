// The parts that the photo, voice and images domains share.
export { AttachmentImage } from './AttachmentImage';
export { useAttachmentDownload, useAttachmentFile } from './attachmentFiles';
export { getAspectRatio } from './aspectRatio';
export { ImagePlaceholder } from './ImagePlaceholder';
export { NoticeSheet } from './NoticeSheet';
export { PermissionSheet, type PermissionProblem } from './PermissionSheet';
export { keepFirstResult } from './staleTime';
export { useMediaAvailability } from './useMediaAvailability';

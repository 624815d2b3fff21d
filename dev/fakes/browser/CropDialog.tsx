import 'react-image-crop/dist/ReactCrop.css';

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef, useState } from 'react';
import { ReactCrop, type PercentCrop } from 'react-image-crop';
import { Modal, StyleSheet, View } from 'react-native';

import {
  Button,
  ColorSchemeProvider,
  IconButton,
  palettes,
  spacing,
  Text,
} from '../../../src/design';
import { rotateClockwise } from './canvas';

const FULL_IMAGE: PercentCrop = { unit: '%', x: 0, y: 0, width: 100, height: 100 };
const MIN_CROP_PX = 24;
const CANVAS_STYLE = {
  display: 'block',
  maxWidth: 'calc(100vw - 48px)',
  maxHeight: 'calc(100vh - 200px)',
  background: 'white',
};

export interface CropSelection {
  image: ImageBitmap;
  crop: PercentCrop;
}

interface CropDialogProps {
  initialImage: ImageBitmap;
  onClose(selection: CropSelection | null): void;
}

/** The preview's stand-in for the phone's native crop and rotate screen. */
export function CropDialog({ initialImage, onClose }: CropDialogProps) {
  const [image, setImage] = useState(initialImage);
  const [crop, setCrop] = useState(FULL_IMAGE);

  function rotateImage() {
    setImage(rotateClockwise(image));
    setCrop(FULL_IMAGE);
  }

  // A click without a drag leaves an empty selection.
  const confirmCrop = () => onClose({ image, crop: crop.width && crop.height ? crop : FULL_IMAGE });

  return (
    <Modal aria-label="Crop photo" onRequestClose={() => onClose(null)}>
      <ColorSchemeProvider scheme="dark">
        <View style={styles.dialog}>
          <Text role="heading" variant="bodyStrong" align="center">
            Crop to the problem
          </Text>
          <View style={styles.editor}>
            <ReactCrop
              crop={crop}
              minWidth={MIN_CROP_PX}
              minHeight={MIN_CROP_PX}
              onChange={(_, percentCrop) => setCrop(percentCrop)}
            >
              <ImageCanvas image={image} />
            </ReactCrop>
          </View>
          <View style={styles.toolbar}>
            <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
            <IconButton icon={RotateCw} label="Rotate" color="text" onPress={rotateImage} />
            <Button label="Use photo" onPress={confirmCrop} />
          </View>
        </View>
      </ColorSchemeProvider>
    </Modal>
  );
}

function ImageCanvas({ image }: { image: ImageBitmap }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    context?.clearRect(0, 0, image.width, image.height);
    context?.drawImage(image, 0, 0);
  }, [image]);
  return <canvas ref={canvasRef} width={image.width} height={image.height} style={CANVAS_STYLE} />;
}

const styles = StyleSheet.create({
  dialog: { flex: 1, padding: spacing.lg, backgroundColor: palettes.dark.background },
  editor: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

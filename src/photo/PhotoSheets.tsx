import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';

import { IconTile, ListPanel, ListRow, Sheet, Text } from '../design';
import { PermissionSheet } from '../media';
import type { PhotoSource } from '../services';
import type { PhotoInput } from './usePhotoInput';

/** The choice between camera and library, and the explanation when the camera cannot be used. */
export function PhotoSheets({ input }: { input: PhotoInput }) {
  const selectedSource = useRef<PhotoSource | null>(null);

  function selectSource(source: PhotoSource) {
    selectedSource.current = source;
    input.closeSheets();
  }

  // iOS cannot present the picker while the sheet is closing.
  function openSelectedSource() {
    if (selectedSource.current) {
      void input.pickPhoto(selectedSource.current);
      selectedSource.current = null;
    }
  }

  return (
    <>
      <Sheet
        title="Add a photo"
        isVisible={input.isSourceSheetVisible}
        onDismiss={input.closeSheets}
        onClosed={openSelectedSource}
      >
        <ListPanel>
          <ListRow
            title="Take a photo"
            subtitle="A book, a screen or your notes"
            leading={<IconTile icon={Camera} />}
            onPress={() => selectSource('camera')}
          />
          <ListRow
            title="Choose from library"
            subtitle="A photo or a screenshot"
            leading={<IconTile icon={Images} />}
            onPress={() => selectSource('library')}
          />
        </ListPanel>
        <Text variant="secondary" color="textSubtle" align="center">
          Crop to one problem for the best answer.
        </Text>
      </Sheet>
      <PermissionSheet
        permission="camera"
        problem={input.cameraProblem}
        onDismiss={input.closeSheets}
      />
    </>
  );
}

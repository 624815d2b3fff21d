import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';

import { Button, useToast } from '../design';
import { HelpLink } from '../help';
import { useServices, type PermissionName, type PermissionStatus } from '../services';
import { NoticeSheet } from './NoticeSheet';

export type PermissionProblem = Exclude<PermissionStatus, 'granted'>;

const EXPLANATIONS = {
  camera: {
    icon: CameraOff,
    denied: {
      title: 'Allow camera access',
      message:
        'Lemma needs your camera to take a photo of a problem. Turn it on in Settings, or choose a photo from your library.',
    },
    unavailable: {
      title: "The camera isn't available",
      message: 'You can still choose a photo from your library.',
    },
  },
  microphone: {
    icon: MicOff,
    denied: {
      title: 'Allow microphone access',
      message:
        'Lemma needs your microphone to hear your question, and listens only while you record. Turn it on in Settings.',
    },
    unavailable: {
      title: "The microphone isn't available",
      message: 'You can still type your question.',
    },
  },
  photoLibraryAdd: {
    icon: ImageOff,
    denied: {
      title: 'Allow saving to Photos',
      message:
        'Lemma needs your permission to add this image to your library. Turn it on in Settings.',
    },
    unavailable: {
      title: "Your photo library isn't available",
      message: 'You can still use Share to send the image to another app.',
    },
  },
} satisfies Record<PermissionName, object>;

interface PermissionSheetProps {
  permission: PermissionName;
  /** The sheet is visible while this is not null. */
  problem: PermissionProblem | null;
  onDismiss(): void;
}

export function PermissionSheet({ permission, problem, onDismiss }: PermissionSheetProps) {
  const { permissions } = useServices();
  const { showErrorToast } = useToast();
  const explanation = EXPLANATIONS[permission];

  function openSettings() {
    onDismiss();
    permissions.openSettings().catch(() => showErrorToast("Couldn't open Settings."));
  }

  return (
    <NoticeSheet
      isVisible={problem !== null}
      onDismiss={onDismiss}
      icon={explanation.icon}
      {...explanation[problem ?? 'denied']}
    >
      {problem === 'denied' && <Button label="Open settings" onPress={openSettings} />}
      <Button
        label={problem === 'denied' ? 'Not now' : 'OK'}
        variant="secondary"
        onPress={onDismiss}
      />
      <HelpLink articleId="permissions" label="Help with permissions" onOpen={onDismiss} />
    </NoticeSheet>
  );
}

import Pencil from 'lucide-react-native/icons/pencil';

import { Banner } from '../../design';

export function EditNotice({ hasPhoto, onCancel }: { hasPhoto: boolean; onCancel(): void }) {
  return (
    <Banner
      tone="accent"
      icon={Pencil}
      message={hasPhoto ? 'Editing your question. The photo stays.' : 'Editing your question'}
      action={{ label: 'Cancel', onPress: onCancel }}
    />
  );
}

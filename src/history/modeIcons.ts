import Image from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import List from 'lucide-react-native/icons/list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Sigma from 'lucide-react-native/icons/sigma';
import SpellCheck from 'lucide-react-native/icons/spell-check';

import type { Mode } from '../api';
import type { IconComponent } from '../design';

export const MODE_ICONS: Record<Mode, IconComponent> = {
  ask: MessageCircle,
  math: Sigma,
  translate: Languages,
  summarize: List,
  paraphrase: Repeat2,
  correct: SpellCheck,
  write: PenLine,
  image: Image,
};

import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';

import type { Schemas } from '../api';
import { ListPanel, SectionLabel, SwitchRow } from '../design';
import { useOptimisticUser } from './useUpdateAccount';

type FeatureKey = Schemas['FeatureKey'];

const FEATURES = {
  tutor_mode: {
    icon: Footprints,
    title: 'Tutor mode',
    subtitle: 'Reveal math steps one at a time',
  },
  practice: {
    icon: Dumbbell,
    title: 'Practice',
    subtitle: 'Try a similar problem yourself',
  },
} satisfies Record<FeatureKey, object>;

/** Shown only to users whom the server offers a feature. */
export function PreviewFeaturesSection() {
  const [user, updateUser] = useOptimisticUser();
  // A newer server can offer a feature that this build does not have.
  const features = user.previewFeatures.filter(({ key }) => key in FEATURES);

  function setFeature(key: FeatureKey, isActive: boolean) {
    updateUser({
      previewFeatures: features.map(feature => (feature.key === key ? { key, isActive } : feature)),
    });
  }

  if (features.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>Preview features</SectionLabel>
      <ListPanel>
        {features.map(({ key, isActive }) => (
          <SwitchRow
            key={key}
            {...FEATURES[key]}
            value={isActive}
            onValueChange={value => setFeature(key, value)}
          />
        ))}
      </ListPanel>
    </>
  );
}

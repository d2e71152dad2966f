import { selectActiveProfile } from '@/features/settings';
import { Button } from '@/features/shared/components/button';
import { Footnote } from '@/features/shared/components/footnote';
import { Panel } from '@/features/shared/components/panel';
import { Bullets } from '@/features/shared/components/text';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { clothingTips } from '../utils/clothing';
import { uvTips } from '../utils/uv';
import { selectIsStale, selectPersonalFeelsC, selectSnapshot } from '../weather-slice';

export function WeatherTips() {
  const navigation = useAppNavigation();
  const snapshot = useAppSelector(selectSnapshot);
  const isStale = useAppSelector(selectIsStale);
  const personalFeelsC = useAppSelector(selectPersonalFeelsC);
  const profile = useAppSelector(selectActiveProfile);
  if (!snapshot) return null;

  const clothes = clothingTips(personalFeelsC ?? snapshot.feelsC, snapshot);
  return (
    <>
      {isStale && <Footnote>These tips rest on old weather. Trust what you see and feel.</Footnote>}
      {clothes.length > 0 && (
        <Panel title="What to wear">
          <Bullets items={clothes} />
        </Panel>
      )}
      {profile && snapshot.uvi !== null && (
        <Panel title="In the sun">
          {profile.skinType ? (
            <Bullets items={uvTips(snapshot.uvi, profile.skinType)} />
          ) : (
            <Button
              kind="tonal"
              label="Choose your skin type"
              onPress={() => navigation.navigate('SkinType')}
            />
          )}
        </Panel>
      )}
      <Footnote>This is a forecast, not a measurement.</Footnote>
    </>
  );
}

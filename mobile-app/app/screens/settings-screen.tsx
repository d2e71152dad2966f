import type { PlainRoute } from '@/config/routes';
import { selectIsPro } from '@/features/pro';
import { useProGate } from '@/features/pro/hooks/use-pro-gate';
import { selectIsSosPinned, selectThemeId, settingsChanged } from '@/features/settings';
import { THEME_NAMES } from '@/features/settings/components/theme-choices';
import { UnitChoices } from '@/features/settings/components/unit-choices';
import { selectBuild } from '@/features/shared';
import { FaultNotices } from '@/features/shared/components/fault-notices';
import { LinkRow } from '@/features/shared/components/link-row';
import { ListGroup } from '@/features/shared/components/list-group';
import { ListRow } from '@/features/shared/components/list-row';
import { Screen } from '@/features/shared/components/screen';
import { SwitchRow } from '@/features/shared/components/switch-row';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const withPro = useProGate();
  const isPro = useAppSelector(selectIsPro);
  const isSosPinned = useAppSelector(selectIsSosPinned);
  const themeId = useAppSelector(selectThemeId);
  const { communityUrl } = useAppSelector(selectBuild);

  const proHint = isPro ? undefined : 'Comes with Pro';
  const opens = (route: PlainRoute) => () => navigation.navigate(route);
  const proRow = (route: PlainRoute) => ({
    description: proHint,
    onPress: () => withPro(opens(route)),
  });

  return (
    <Screen isTab title="Settings">
      <FaultNotices />
      <ListGroup title="General">
        <ListRow
          icon="palette-outline"
          title="Theme"
          description={THEME_NAMES[themeId]}
          onPress={opens('Theme')}
        />
        <ListRow icon="tune-vertical" title="Altitude calibration" onPress={opens('Calibration')} />
        <ListRow icon="bell-outline" title="Alerts" onPress={opens('Alerts')} />
      </ListGroup>
      <UnitChoices />
      <ListGroup title="SOS">
        <ListRow icon="note-text-outline" title="SOS note" onPress={opens('SosNote')} />
        <ListRow
          icon="account-multiple-outline"
          title="Emergency contacts"
          {...proRow('Contacts')}
        />
        <SwitchRow
          icon="pin-outline"
          title="Pin SOS on the dashboard"
          description={proHint}
          isOn={isSosPinned}
          onChange={(pinSos) => withPro(() => dispatch(settingsChanged({ pinSos })))}
        />
      </ListGroup>
      <ListGroup title="You">
        <ListRow icon="account-outline" title="Personal profile" {...proRow('Profile')} />
        <ListRow icon="white-balance-sunny" title="Skin type" {...proRow('SkinType')} />
        <ListRow icon="thermometer" title="Comfort log" {...proRow('ComfortLog')} />
      </ListGroup>
      <ListGroup title="Hypso">
        <ListRow
          icon="star-outline"
          title="Subscription and restore"
          description={isPro ? 'Pro is active' : 'Free'}
          onPress={opens('Paywall')}
        />
        {communityUrl !== null && (
          <LinkRow
            icon="forum-outline"
            title="Join the community"
            description="Send feedback"
            url={communityUrl}
          />
        )}
        <ListRow icon="information-outline" title="About" onPress={opens('About')} />
      </ListGroup>
    </Screen>
  );
}

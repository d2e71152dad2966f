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
import { selectContacts } from '@/features/sos/contacts-slice';

const PRO_HINT = 'Comes with Pro';

interface PageRowProps {
  icon: string;
  title: string;
  route: PlainRoute;
  description?: string;
}

function PageRow({ route, ...props }: PageRowProps) {
  const navigation = useAppNavigation();
  return <ListRow {...props} onPress={() => navigation.navigate(route)} />;
}

/** Leads a user without Pro to the paywall instead. */
function ProPageRow(props: PageRowProps) {
  const isPro = useAppSelector(selectIsPro);
  return isPro ? (
    <PageRow {...props} />
  ) : (
    <PageRow {...props} description={PRO_HINT} route="Paywall" />
  );
}

/** Saved contacts stay within reach after Pro has ended, so that they can be deleted. */
function ContactsRow() {
  const isPro = useAppSelector(selectIsPro);
  const hasContacts = useAppSelector(selectContacts).length > 0;
  return (
    <PageRow
      icon="account-multiple-outline"
      title="Emergency contacts"
      description={isPro ? undefined : PRO_HINT}
      route={isPro || hasContacts ? 'Contacts' : 'Paywall'}
    />
  );
}

function PinSosRow() {
  const dispatch = useAppDispatch();
  const withPro = useProGate();
  const isPro = useAppSelector(selectIsPro);
  const isSosPinned = useAppSelector(selectIsSosPinned);
  return (
    <SwitchRow
      icon="pin-outline"
      title="Pin SOS on the dashboard"
      description={isPro ? undefined : PRO_HINT}
      isOn={isSosPinned}
      onChange={(pinSos) => withPro(() => dispatch(settingsChanged({ pinSos })))}
    />
  );
}

export function SettingsScreen() {
  const isPro = useAppSelector(selectIsPro);
  const themeId = useAppSelector(selectThemeId);
  const { communityUrl } = useAppSelector(selectBuild);

  return (
    <Screen isTab title="Settings">
      <FaultNotices />
      <ListGroup title="General">
        <PageRow
          icon="palette-outline"
          title="Theme"
          description={THEME_NAMES[themeId]}
          route="Theme"
        />
        <PageRow icon="tune-vertical" title="Altitude calibration" route="Calibration" />
        <PageRow icon="bell-outline" title="Alerts" route="Alerts" />
      </ListGroup>
      <UnitChoices />
      <ListGroup title="SOS">
        <PageRow icon="note-text-outline" title="SOS note" route="SosNote" />
        <ContactsRow />
        <PinSosRow />
      </ListGroup>
      <ListGroup title="You">
        <ProPageRow icon="account-outline" title="Personal profile" route="Profile" />
        <ProPageRow icon="white-balance-sunny" title="Skin type" route="SkinType" />
        <ProPageRow icon="thermometer" title="Comfort log" route="ComfortLog" />
      </ListGroup>
      <ListGroup title="Hypso">
        <PageRow
          icon="star-outline"
          title="Subscription and restore"
          description={isPro ? 'Pro is active' : 'Free'}
          route="Paywall"
        />
        {communityUrl !== null && (
          <LinkRow
            icon="forum-outline"
            title="Join the community"
            description="Send feedback"
            url={communityUrl}
          />
        )}
        <PageRow icon="information-outline" title="About" route="About" />
      </ListGroup>
    </Screen>
  );
}

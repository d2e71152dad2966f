import { selectIsPro } from '@/features/pro';
import { Paywall } from '@/features/pro/components/paywall';
import { ProOnly } from '@/features/pro/components/pro-only';
import { Subscription } from '@/features/pro/components/subscription';
import { SkinTypeChoices } from '@/features/settings/components/skin-type-choices';
import { ThemeChoices } from '@/features/settings/components/theme-choices';
import { ToleranceChoices } from '@/features/settings/components/tolerance-choices';
import { FaultNotices } from '@/features/shared/components/fault-notices';
import { Screen } from '@/features/shared/components/screen';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { AltitudeProfileForm } from '@/features/sickness-risk/components/altitude-profile-form';
import { ContactForm } from '@/features/sos/components/contact-form';
import { ContactList } from '@/features/sos/components/contact-list';
import { SosNoteForm } from '@/features/sos/components/sos-note-form';
import { ComfortLog } from '@/features/weather/components/comfort-log';

export const ThemeScreen = () => (
  <Screen title="Theme">
    <ThemeChoices />
  </Screen>
);

export const SosNoteScreen = () => (
  <Screen title="SOS note">
    <SosNoteForm />
    <FaultNotices />
  </Screen>
);

/** Other people's numbers can be seen and deleted after Pro has ended. */
export const ContactsScreen = () => (
  <Screen title="Emergency contacts">
    <ContactList />
    <ProOnly>
      <ContactForm />
    </ProOnly>
  </Screen>
);

export const ProfileScreen = () => (
  <Screen title="Personal profile">
    <FaultNotices />
    <ProOnly>
      <AltitudeProfileForm />
      <ToleranceChoices />
    </ProOnly>
  </Screen>
);

export const SkinTypeScreen = () => (
  <Screen title="Skin type">
    <ProOnly>
      <SkinTypeChoices />
    </ProOnly>
  </Screen>
);

export const ComfortLogScreen = () => (
  <Screen hasOwnScroll title="Comfort log">
    <ProOnly>
      <ComfortLog />
    </ProOnly>
  </Screen>
);

export function PaywallScreen() {
  const isPro = useAppSelector(selectIsPro);
  const title = isPro ? 'Subscription' : 'Hypso Pro';
  // The key takes the screen back to its top after a purchase.
  return (
    <Screen key={title} title={title}>
      {isPro ? <Subscription /> : <Paywall />}
    </Screen>
  );
}

import { Paywall } from '@/features/pro/components/paywall';
import { ProEndingNotice } from '@/features/pro/components/pro-ending-notice';
import { ProOnly } from '@/features/pro/components/pro-only';
import { SkinTypeChoices } from '@/features/settings/components/skin-type-choices';
import { ThemeChoices } from '@/features/settings/components/theme-choices';
import { ToleranceChoices } from '@/features/settings/components/tolerance-choices';
import { FaultNotices } from '@/features/shared/components/fault-notices';
import { Screen } from '@/features/shared/components/screen';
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

export const ContactsScreen = () => (
  <Screen title="Emergency contacts">
    <ProOnly>
      <ContactList />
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

export const PaywallScreen = () => (
  <Screen title="Hypso Pro">
    <ProEndingNotice />
    <Paywall />
  </Screen>
);

import { AlertStrip } from '@/features/alerts/components/alert-strip';
import { selectOxygenTile, selectPressureTile } from '@/features/altimeter';
import { BarometerNotice } from '@/features/altimeter/components/barometer-notice';
import { DisagreementNotice } from '@/features/altimeter/components/disagreement-notice';
import { AltitudeHero } from '@/features/dashboard/components/altitude-hero';
import { DashboardBackdrop } from '@/features/dashboard/components/dashboard-backdrop';
import { Slot } from '@/features/dashboard/components/slot';
import { selectSpeedTile } from '@/features/hiking';
import { OpenHikeRow } from '@/features/hiking/components/open-hike-row';
import { CoordinatesCard } from '@/features/position/components/coordinates-card';
import { LocationNotice } from '@/features/position/components/location-notice';
import { SunCard } from '@/features/position/components/sun-card';
import { selectChangeHereText } from '@/features/pressure';
import { ProEndingNotice } from '@/features/pro/components/pro-ending-notice';
import { selectIsSosPinned } from '@/features/settings';
import type { TileText } from '@/features/shared';
import { IconAction } from '@/features/shared/components/button';
import { DoubleTapArea } from '@/features/shared/components/double-tap-area';
import { FaultNotices } from '@/features/shared/components/fault-notices';
import { Row } from '@/features/shared/components/row';
import { Screen } from '@/features/shared/components/screen';
import { TimeZoneNotice } from '@/features/shared/components/time-zone-notice';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectDaySoFarText } from '@/features/sickness-risk';
import { RiskCard } from '@/features/sickness-risk/components/risk-card';
import { SosButton } from '@/features/sos/components/sos-button';
import { selectFeelsLikeTile, selectUvTile } from '@/features/weather';
import { PlaceName } from '@/features/weather/components/place-name';
import { ALERT_RULES } from '../alert-rules';
import { askForBarometer, enableLocation } from '../services/permissions';
import type { RootState } from '../store-types';

function selectPressureWithChange(state: RootState): TileText {
  const tile = selectPressureTile(state);
  return { ...tile, caption: selectChangeHereText(state) ?? tile.caption };
}

const SLOT_TILES = {
  pressure: selectPressureWithChange,
  oxygen: selectOxygenTile,
  feelsLike: selectFeelsLikeTile,
  uv: selectUvTile,
  speed: selectSpeedTile,
};

export function DashboardScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isSosPinned = useAppSelector(selectIsSosPinned);
  const openCheckIn = () => navigation.navigate('CheckIn');

  const actions = (
    <>
      <IconAction icon="fullscreen" label="Open Check-In" onPress={openCheckIn} />
      {isSosPinned && <SosButton />}
    </>
  );

  return (
    <DoubleTapArea testId="dashboard" onDoubleTap={openCheckIn}>
      <DashboardBackdrop />
      <Screen isTab title={<PlaceName />} actions={actions}>
        <AltitudeHero
          selectDaySoFar={selectDaySoFarText}
          onCalibrate={() => navigation.navigate('Calibration')}
        />
        <AlertStrip rules={ALERT_RULES} leaveOut="altitudeRisk" />
        <LocationNotice onEnable={() => void dispatch(enableLocation())} />
        <BarometerNotice onAsk={() => void dispatch(askForBarometer())} />
        <DisagreementNotice />
        <TimeZoneNotice />
        <FaultNotices />
        <ProEndingNotice />
        <OpenHikeRow onPress={() => navigation.navigate('Hiking')} />
        <RiskCard onPress={() => navigation.navigate('AltitudeSafety')} />
        <Row>
          <Slot index={0} tiles={SLOT_TILES} />
          <Slot index={1} tiles={SLOT_TILES} />
        </Row>
        <CoordinatesCard />
        <SunCard />
      </Screen>
    </DoubleTapArea>
  );
}

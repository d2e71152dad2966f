import { PressureChart } from '@/features/pressure/components/pressure-chart';
import { TrendOutlook } from '@/features/pressure/components/trend-outlook';
import { ProOnly } from '@/features/pro/components/pro-only';
import { Screen } from '@/features/shared/components/screen';
import { DataCredits } from '@/features/weather/components/data-credits';
import { RefreshAction } from '@/features/weather/components/refresh-action';
import { WeatherStatus } from '@/features/weather/components/weather-status';
import { WeatherTiles } from '@/features/weather/components/weather-tiles';
import { WeatherTips } from '@/features/weather/components/weather-tips';

export const WeatherScreen = () => (
  <Screen title="Weather" actions={<RefreshAction />}>
    <WeatherStatus />
    <WeatherTiles />
    <WeatherTips />
    <DataCredits />
  </Screen>
);

export const WeatherTrendScreen = () => (
  <Screen title="Weather Trend">
    <ProOnly>
      <TrendOutlook />
      <PressureChart />
    </ProOnly>
  </Screen>
);

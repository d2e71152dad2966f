import type { WeatherSnapshot } from './snapshot';

const WINDY_MPS = 8;
const WET_MM_PER_HOUR = 0.1;

const BANDS = [
  { fromC: 30, tip: 'Thin, loose, pale clothes and a sun hat. Carry extra water.' },
  { fromC: 25, tip: 'Shorts, a light shirt and a sun hat.' },
  { fromC: 20, tip: 'A T-shirt and light trousers.' },
  { fromC: 15, tip: 'Long sleeves, with a thin fleece for stops.' },
  { fromC: 10, tip: 'A fleece over a base layer, and long trousers.' },
  { fromC: 5, tip: 'A fleece and a jacket. Pack a hat and thin gloves.' },
  { fromC: 0, tip: 'A warm base layer, fleece, jacket, hat and gloves.' },
  { fromC: -5, tip: 'An insulated jacket, lined trousers, a hat and warm gloves.' },
  { fromC: -10, tip: 'A down jacket, thermal layers, a neck warmer and mittens.' },
  { fromC: -15, tip: 'Heavy down, insulated trousers and boots, and a balaclava.' },
];

const COLDEST_TIP = 'Expedition down, goggles and double mittens. Leave no skin bare.';

const tipForWarmth = (feelsC: number) =>
  BANDS.find(({ fromC }) => feelsC >= fromC)?.tip ?? COLDEST_TIP;

export function clothingTips(
  feelsC: number | null,
  { windMs, precipMm }: Pick<WeatherSnapshot, 'windMs' | 'precipMm'>,
): string[] {
  const tips = [];
  if (feelsC !== null) tips.push(tipForWarmth(feelsC));
  if (windMs !== null && windMs >= WINDY_MPS) tips.push('It is windy: add a windproof shell.');
  if (precipMm !== null && precipMm >= WET_MM_PER_HOUR) {
    tips.push('Rain or snow is falling: wear waterproofs.');
  }
  return tips;
}

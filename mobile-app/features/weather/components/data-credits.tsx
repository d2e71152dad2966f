import { LinkLine } from '@/features/shared/components/link-line';

export const DATA_CREDITS = [
  { title: 'Open-Meteo.com', description: 'Weather forecasts', url: 'https://open-meteo.com/' },
  { title: 'GeoNames', description: 'Place names', url: 'https://www.geonames.org/' },
  {
    title: 'CC BY 4.0',
    description: 'The licence of both',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
];

export const DataCredits = () => <LinkLine lead="Data:" links={DATA_CREDITS} />;
